package routing

import (
	"testing"

	"github.com/google/go-cmp/cmp"
)

func TestCacheEvictsTheLeastRecentlyReadKey(t *testing.T) {
	var builtKeys []string
	cache := newLRUCache(2, func(key string) string {
		builtKeys = append(builtKeys, key)
		return key
	})
	for _, key := range []string{"a", "b", "a", "c", "a", "b"} {
		cache.get(key)
	}
	if diff := cmp.Diff([]string{"a", "b", "c", "b"}, builtKeys); diff != "" {
		t.Errorf("built keys (-expected +actual):\n%s", diff)
	}
}
