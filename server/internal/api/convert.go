package api

// ToNilIfZero returns the value of an optional field, which is absent when value is the zero value.
func ToNilIfZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// MapSlice returns the value of an array field. It is never nil, which JSON would encode as null.
func MapSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
