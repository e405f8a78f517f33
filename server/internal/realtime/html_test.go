package realtime

import "testing"

func TestConvertHTMLToText(t *testing.T) {
	for source, expected := range map[string]string{
		"<p> </p><p>Arr&ecirc;t&nbsp;fermé</p><p>L&#39;autre<br>quai</p>": "Arrêt fermé\n\nL'autre\nquai",
		"Lignes :<ul><li><p>A</p></li><li>B</li></ul>Merci":               "Lignes :\n• A\n\n• B\n\nMerci",
		"<ul><li></li><li>A</li><li>&nbsp;</li></ul>Merci":                "• A\n\nMerci",
		"<style>p {color: red}</style><script>run()</script>Texte":        "Texte",
		"Retard < 10 min\r\nTrafic & travaux":                             "Retard < 10 min\nTrafic & travaux",
		"&lt;b&gt; reste du texte":                                        "<b> reste du texte",
	} {
		if actual := convertHTMLToText(source); actual != expected {
			t.Errorf("convertHTMLToText(%q) = %q, expected %q", source, actual, expected)
		}
	}
}
