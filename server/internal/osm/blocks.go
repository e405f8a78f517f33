package osm

import (
	"bufio"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/paulmach/osm/osmpbf"
	"google.golang.org/protobuf/encoding/protowire"
)

// MaxFileBytes is the size of the largest extract that Read accepts.
const MaxFileBytes = 1 << 30

// Limits and field numbers of the PBF format (fileformat.proto).
const (
	maxBlobHeaderBytes = 64 << 10
	maxBlobBytes       = 32 << 20

	blobHeaderDataSizeField = 3
	blobRawField            = 1
	blobRawSizeField        = 2
)

// readHeader checks the framing of every block of source, then returns the file's header.
//
// osmpbf takes some truncations for the end of the file. It also panics, in a goroutine that no
// caller can recover, on nodes that are not dense and on corrupt content, which only the checksum
// of a compressed block detects. Such files are rejected here, before it decodes any data.
func readHeader(ctx context.Context, source io.ReadSeeker) (*osmpbf.Header, error) {
	fileBytes, err := source.Seek(0, io.SeekEnd)
	if err != nil {
		return nil, err
	}
	if fileBytes == 0 {
		return nil, errors.New("the file is empty")
	}
	if fileBytes > MaxFileBytes {
		return nil, fmt.Errorf("the file has %d bytes; the limit is %d", fileBytes, MaxFileBytes)
	}
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}

	reader := bufio.NewReader(source)
	const blockTypeOffset, headerType = 6, "OSMHeader"
	if start, _ := reader.Peek(blockTypeOffset + len(headerType)); string(start[min(blockTypeOffset, len(start)):]) != headerType {
		return nil, fmt.Errorf("the file is not in the OpenStreetMap PBF format: it starts with %q", start)
	}
	var headerBytes int64
	for offset := int64(0); offset < fileBytes; {
		blockBytes, err := checkBlock(reader)
		if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
			return nil, fmt.Errorf("the file is truncated: the block at byte %d is incomplete", offset)
		}
		if err != nil {
			return nil, fmt.Errorf("the block at byte %d is invalid: %w", offset, err)
		}
		if offset == 0 {
			headerBytes = blockBytes
		}
		offset += blockBytes
	}
	return decodeHeader(ctx, source, headerBytes)
}

func decodeHeader(ctx context.Context, source io.ReadSeeker, headerBytes int64) (*osmpbf.Header, error) {
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	scanner := osmpbf.New(ctx, io.LimitReader(source, headerBytes), 1)
	defer func() { _ = scanner.Close() }()
	header, err := scanner.Header()
	if err != nil {
		return nil, fmt.Errorf("the file's header is invalid: %w", err)
	}
	if header == nil || !slices.Contains(header.RequiredFeatures, "DenseNodes") {
		return nil, errors.New("the file does not use dense nodes; convert it with `osmium cat`")
	}
	return header, nil
}

// checkBlock consumes one block and returns its size.
func checkBlock(reader io.Reader) (blockBytes int64, err error) {
	var headerBytes uint32
	if err := binary.Read(reader, binary.BigEndian, &headerBytes); err != nil {
		return 0, err
	}
	header, err := readMessageFields(reader, uint64(headerBytes), maxBlobHeaderBytes)
	if err != nil {
		return 0, err
	}
	blobBytes := header[blobHeaderDataSizeField]
	blob, err := readMessageFields(reader, blobBytes, maxBlobBytes)
	if err != nil {
		return 0, err
	}
	if _, isUncompressed := blob[blobRawField]; isUncompressed {
		return 0, errors.New("it is not compressed; convert the file with `osmium cat`")
	}
	if rawBytes := blob[blobRawSizeField]; rawBytes > maxBlobBytes {
		return 0, fmt.Errorf("it expands to %d bytes; the limit is %d", rawBytes, maxBlobBytes)
	}
	return int64(binary.Size(headerBytes)) + int64(headerBytes) + int64(blobBytes), nil
}

// readMessageFields consumes a protobuf message and returns its fields: the value of a varint,
// and zero for any other type.
func readMessageFields(reader io.Reader, messageBytes, maxBytes uint64) (map[protowire.Number]uint64, error) {
	if messageBytes >= maxBytes {
		return nil, fmt.Errorf("it declares %d bytes; the limit is %d", messageBytes, maxBytes)
	}
	message := make([]byte, messageBytes)
	if _, err := io.ReadFull(reader, message); err != nil {
		return nil, err
	}
	fields := map[protowire.Number]uint64{}
	for len(message) > 0 {
		number, wireType, fieldBytes := protowire.ConsumeField(message)
		if fieldBytes < 0 {
			return nil, errors.New("it is not a protobuf message")
		}
		if wireType == protowire.VarintType {
			_, _, tagBytes := protowire.ConsumeTag(message)
			fields[number], _ = protowire.ConsumeVarint(message[tagBytes:])
		} else if _, exists := fields[number]; !exists {
			fields[number] = 0
		}
		message = message[fieldBytes:]
	}
	return fields, nil
}
