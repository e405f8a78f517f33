package routing

import "sync"

// lruCache keeps the values of the most recently read keys. It is safe for concurrent use.
type lruCache[Key comparable, Value any] struct {
	capacity int
	build    func(Key) Value

	mutex     sync.Mutex
	entries   map[Key]*cacheEntry[Value]
	readCount uint64
}

type cacheEntry[Value any] struct {
	getValue func() Value
	lastRead uint64
}

func newLRUCache[Key comparable, Value any](capacity int, build func(Key) Value) *lruCache[Key, Value] {
	return &lruCache[Key, Value]{capacity: capacity, build: build, entries: map[Key]*cacheEntry[Value]{}}
}

// get returns the value of key. Concurrent callers share one build, which blocks no other key.
func (c *lruCache[Key, Value]) get(key Key) Value {
	c.mutex.Lock()
	entry := c.entries[key]
	if entry == nil {
		if len(c.entries) == c.capacity {
			c.evictOldest()
		}
		entry = &cacheEntry[Value]{getValue: sync.OnceValue(func() Value { return c.build(key) })}
		c.entries[key] = entry
	}
	c.readCount++
	entry.lastRead = c.readCount
	c.mutex.Unlock()
	return entry.getValue()
}

func (c *lruCache[Key, Value]) evictOldest() {
	var oldestKey Key
	oldestRead := c.readCount + 1
	for key, entry := range c.entries {
		if entry.lastRead < oldestRead {
			oldestKey, oldestRead = key, entry.lastRead
		}
	}
	delete(c.entries, oldestKey)
}
