package realtime

import (
	"bytes"
	"strings"
	"unicode"

	"golang.org/x/net/html"
)

// tagSeparators gives the text that stands for a start tag and for an end tag.
var tagSeparators = map[string][2]string{
	"br": {"\n", ""}, "li": {"\n• ", ""}, "tr": {"\n", ""}, "td": {"", " "}, "th": {"", " "},
	"p": {"\n\n", "\n\n"}, "div": {"\n\n", "\n\n"}, "ul": {"", "\n\n"}, "ol": {"", "\n\n"},
	"h1": {"\n\n", "\n\n"}, "h2": {"\n\n", "\n\n"}, "h3": {"\n\n", "\n\n"},
	"h4": {"\n\n", "\n\n"}, "h5": {"\n\n", "\n\n"}, "h6": {"\n\n", "\n\n"},
}

// convertHTMLToText returns the plain text of source, with its paragraphs and line breaks. Source
// that is plain text already keeps its own line breaks.
func convertHTMLToText(source string) string {
	stripped := stripMarkup(source)
	var text strings.Builder
	text.Grow(len(stripped))
	separator := "" // It precedes the next word.
	for line := range strings.Lines(stripped) {
		for word := range strings.FieldsSeq(line) {
			text.WriteString(separator)
			text.WriteString(word)
			separator = " "
		}
		switch {
		case text.Len() == 0 || strings.HasSuffix(text.String(), "•"):
			// A bullet stays on the line of its text.
		case separator == " ":
			separator = "\n"
		default:
			separator = "\n\n"
		}
	}
	return text.String()
}

// stripMarkup decodes entities and replaces each tag with its separator.
func stripMarkup(source string) string {
	if !strings.Contains(source, "<") {
		return html.UnescapeString(source)
	}
	var text bytes.Buffer
	tokenizer := html.NewTokenizer(strings.NewReader(source))
	for {
		switch tokenizer.Next() {
		case html.ErrorToken:
			return text.String()
		case html.TextToken:
			text.Write(tokenizer.Text())
		case html.StartTagToken, html.SelfClosingTagToken:
			name, _ := tokenizer.TagName()
			text.WriteString(tagSeparators[string(name)][0])
			if string(name) == "script" || string(name) == "style" {
				tokenizer.Next() // The element's content, which is code.
			}
		case html.EndTagToken:
			name, _ := tokenizer.TagName()
			if string(name) == "li" {
				removeTrailingBullet(&text)
			}
			text.WriteString(tagSeparators[string(name)][1])
		}
	}
}

// removeTrailingBullet removes the bullet of a list item that has no text.
func removeTrailingBullet(text *bytes.Buffer) {
	if before, isEmptyItem := bytes.CutSuffix(bytes.TrimRightFunc(text.Bytes(), unicode.IsSpace), []byte("\n•")); isEmptyItem {
		text.Truncate(len(before))
	}
}

func convertHTMLToLine(source string) string {
	return strings.Join(strings.Fields(stripMarkup(source)), " ")
}

func extractFirstLine(source string) string {
	line, _, _ := strings.Cut(convertHTMLToText(source), "\n")
	return line
}
