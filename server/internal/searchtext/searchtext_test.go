package searchtext_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/searchtext"
)

func TestNormalizeMatchesSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/search-normalisation.json")
	expect.NoError(t, err)
	var vectors []struct{ Text, Expected string }
	expect.NoError(t, json.Unmarshal(content, &vectors))
	for _, vector := range vectors {
		if actual := searchtext.Normalize(vector.Text); actual != vector.Expected {
			t.Errorf("Normalize(%q) = %q, expected %q", vector.Text, actual, vector.Expected)
		}
	}
}

func TestNormalizeWithoutArticlesRemovesElidedArticle(t *testing.T) {
	actual := searchtext.NormalizeWithoutArticles("POLE D'ECHANGES D'ANTIBES")
	if expected := "pole echanges antibes"; actual != expected {
		t.Errorf("actual %q, expected %q", actual, expected)
	}
}

func TestSplitWordsKeepsAbbreviations(t *testing.T) {
	actual := searchtext.SplitWords("Av. du Ch")
	if expected := []string{"av", "du", "ch"}; !slices.Equal(actual, expected) {
		t.Errorf("actual %q, expected %q", actual, expected)
	}
}
