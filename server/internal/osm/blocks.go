package osm

import (
	"bufio"
	"bytes"
	"compress/zlib"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"

	"google.golang.org/protobuf/encoding/protowire"

	"mimosa/server/internal/geo"
)

// MaxFileBytes is the size of the largest extract that an import downloads.
const MaxFileBytes = 1 << 30

// Limits, block types and field numbers of the PBF format (fileformat.proto and osmformat.proto).
const (
	maxBlobHeaderBytes = 64 << 10
	maxBlobBytes       = 32 << 20

	headerBlockType, dataBlockType = "OSMHeader", "OSMData"

	blobTypeField, blobSizeField, blobZlibDataField = 1, 3, 3
	headerBoxField, headerRequiredFeaturesField     = 1, 4
	westField, eastField, northField, southField    = 1, 2, 3, 4

	degreesPerUnit = 1e-9
)

// readBounds checks the header of source and returns its bounding box, or nil when it has none.
func readBounds(source io.Reader) (*geo.BoundingBox, error) {
	reader := bufio.NewReader(source)
	const blockTypeOffset = 6
	switch start, _ := reader.Peek(blockTypeOffset + len(headerBlockType)); {
	case len(start) == 0:
		return nil, errors.New("the file is empty")
	case !bytes.HasSuffix(start, []byte(headerBlockType)):
		return nil, fmt.Errorf("the file is not in the OpenStreetMap PBF format: it starts with %q", start)
	}
	blocks := blockReader{source: reader}
	_, header, err := blocks.readBlock()
	if err != nil {
		return nil, describeBlockError(0, err)
	}
	var d wireDecoder
	hasDenseNodes := false
	for feature := range d.listRepeatedBytes(header, headerRequiredFeaturesField) {
		hasDenseNodes = hasDenseNodes || string(feature) == "DenseNodes"
		if string(feature) != "DenseNodes" && string(feature) != "OsmSchema-V0.6" {
			return nil, fmt.Errorf("the file requires the unsupported feature %.40q", feature)
		}
	}
	bounds := decodeBounds(&d, d.decodeMessage(header)[headerBoxField].bytes)
	switch {
	case d.err != nil:
		return nil, describeBlockError(0, d.err)
	case !hasDenseNodes:
		return nil, errors.New("the file does not use dense nodes; convert it with `osmium cat`")
	}
	return bounds, nil
}

func decodeBounds(d *wireDecoder, data []byte) *geo.BoundingBox {
	if len(data) == 0 {
		return nil
	}
	box := d.decodeMessage(data)
	getEdge := func(number int) float64 { return degreesPerUnit * float64(protowire.DecodeZigZag(box[number].varint)) }
	return &geo.BoundingBox{West: getEdge(westField), South: getEdge(southField), East: getEdge(eastField), North: getEdge(northField)}
}

// readDataBlocks calls decodeBlock for each data block of source, from its start.
func readDataBlocks(ctx context.Context, source io.ReadSeeker, decodeBlock func(*dataBlock)) error {
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return err
	}
	blocks := blockReader{source: bufio.NewReader(source)}
	for ctx.Err() == nil {
		if _, err := blocks.source.Peek(1); errors.Is(err, io.EOF) {
			return nil
		}
		offset := blocks.offset
		blockType, content, err := blocks.readBlock()
		if err == nil && blockType == dataBlockType {
			block := newDataBlock(content)
			decodeBlock(block)
			err = block.err
		}
		if err != nil {
			return describeBlockError(offset, err)
		}
	}
	return context.Cause(ctx)
}

func describeBlockError(offset int, err error) error {
	if errors.Is(err, io.EOF) || errors.Is(err, io.ErrUnexpectedEOF) {
		return fmt.Errorf("the file is truncated: the block at byte %d is incomplete", offset)
	}
	return fmt.Errorf("the block at byte %d is corrupt: %w", offset, err)
}

// blockReader splits a PBF file into blocks.
type blockReader struct {
	source  *bufio.Reader
	offset  int
	content bytes.Buffer
}

// readBlock returns the next block, decompressed. content is valid until the next call.
func (r *blockReader) readBlock() (blockType string, content []byte, err error) {
	var headerBytes uint32
	if err := binary.Read(r.source, binary.BigEndian, &headerBytes); err != nil {
		return "", nil, err
	}
	r.offset += binary.Size(headerBytes)
	header, err := r.readMessage(uint64(headerBytes), maxBlobHeaderBytes)
	if err != nil {
		return "", nil, err
	}
	blob, err := r.readMessage(header[blobSizeField].varint, maxBlobBytes)
	if err != nil {
		return "", nil, err
	}
	content, err = r.decompressBlob(blob[blobZlibDataField].bytes)
	return string(header[blobTypeField].bytes), content, err
}

func (r *blockReader) readMessage(byteCount, maxBytes uint64) (message, error) {
	if byteCount > maxBytes {
		return message{}, fmt.Errorf("it declares %d bytes; the limit is %d", byteCount, maxBytes)
	}
	data := make([]byte, byteCount)
	if _, err := io.ReadFull(r.source, data); err != nil {
		return message{}, err
	}
	r.offset += len(data)
	var d wireDecoder
	decoded := d.decodeMessage(data)
	return decoded, d.err
}

func (r *blockReader) decompressBlob(compressed []byte) ([]byte, error) {
	if len(compressed) == 0 {
		return nil, errors.New("it is not compressed with zlib; convert the file with `osmium cat`")
	}
	decompressed, err := zlib.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	r.content.Reset()
	if _, err := r.content.ReadFrom(io.LimitReader(decompressed, maxBlobBytes+1)); err != nil {
		return nil, err
	}
	if r.content.Len() > maxBlobBytes {
		return nil, fmt.Errorf("it expands past the limit of %d bytes", maxBlobBytes)
	}
	return r.content.Bytes(), nil
}
