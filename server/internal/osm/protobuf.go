package osm

import (
	"errors"
	"iter"

	"google.golang.org/protobuf/encoding/protowire"
)

// field is the value of a protobuf field: a varint, or the bytes of a string, a message or a packed list.
type field struct {
	varint uint64
	bytes  []byte
}

// message holds the last value of each field, by number. The PBF format uses no higher one for map data.
type message [21]field

// wireDecoder decodes protobuf values and keeps the first error.
type wireDecoder struct {
	err error
}

func (d *wireDecoder) setError(err error) {
	if d.err == nil {
		d.err = err
	}
}

// listFields yields the fields of an encoded message until there is an error.
func (d *wireDecoder) listFields(data []byte) iter.Seq2[protowire.Number, field] {
	return func(yield func(protowire.Number, field) bool) {
		for len(data) > 0 && d.err == nil {
			number, wireType, fieldBytes := protowire.ConsumeField(data)
			if fieldBytes < 0 {
				d.setError(errors.New("it is not a protobuf message"))
				return
			}
			_, _, tagBytes := protowire.ConsumeTag(data)
			var value field
			switch wireType {
			case protowire.VarintType:
				value.varint, _ = protowire.ConsumeVarint(data[tagBytes:])
			case protowire.BytesType:
				value.bytes, _ = protowire.ConsumeBytes(data[tagBytes:])
			}
			if data = data[fieldBytes:]; !yield(number, value) {
				return
			}
		}
	}
}

// listRepeatedBytes yields each value of one repeated string or message field.
func (d *wireDecoder) listRepeatedBytes(data []byte, number protowire.Number) iter.Seq[[]byte] {
	return func(yield func([]byte) bool) {
		for fieldNumber, value := range d.listFields(data) {
			if fieldNumber == number && !yield(value.bytes) {
				return
			}
		}
	}
}

func (d *wireDecoder) decodeMessage(data []byte) (decoded message) {
	for number, value := range d.listFields(data) {
		if int(number) < len(decoded) {
			decoded[number] = value
		}
	}
	return decoded
}

// consumeVarint removes the first value of a packed list. It returns 0 after an error.
func (d *wireDecoder) consumeVarint(list *field) uint64 {
	value, byteCount := protowire.ConsumeVarint(list.bytes)
	if byteCount < 0 {
		d.setError(errors.New("a packed list is too short"))
		list.bytes = nil
		return 0
	}
	list.bytes = list.bytes[byteCount:]
	return value
}

// consumeDelta is consumeVarint for a list of signed differences.
func (d *wireDecoder) consumeDelta(list *field) int64 {
	return protowire.DecodeZigZag(d.consumeVarint(list))
}
