package gtfs

import (
	"archive/zip"
	"errors"
	"fmt"
	"io"
	"net/http"
	"path"
	"strings"
)

var (
	nonEmptyFileNames = []string{"stops.txt", "routes.txt", "trips.txt", "stop_times.txt"}
	requiredFileNames = append([]string{"agency.txt"}, nonEmptyFileNames...)
)

// archive maps the lower-case name of each file of a feed to its zip entry.
type archive map[string]*zip.File

func openArchive(source io.ReaderAt, size int64) (archive, error) {
	zipReader, err := zip.NewReader(source, size)
	if err != nil {
		return nil, describeInvalidArchive(source, err)
	}
	directory, err := findFeedDirectory(zipReader.File)
	if err != nil {
		return nil, err
	}
	files := archive{}
	var totalBytes uint64
	for _, file := range zipReader.File {
		if fileDirectory, name := splitEntryName(file); fileDirectory == directory {
			files[name] = file
			// archive/zip fails on an entry that is larger than its declared size.
			totalBytes += min(file.UncompressedSize64, maxUncompressedBytes+1)
		}
	}
	if totalBytes > maxUncompressedBytes {
		return nil, fmt.Errorf("the uncompressed feed exceeds the limit of %d bytes", uint64(maxUncompressedBytes))
	}
	return files, files.checkRequiredFiles()
}

func describeInvalidArchive(source io.ReaderAt, cause error) error {
	prefix := make([]byte, 512)
	byteCount, _ := source.ReadAt(prefix, 0)
	switch contentType := http.DetectContentType(prefix[:byteCount]); {
	case byteCount == 0:
		return errors.New("the feed is empty, not a zip archive")
	case contentType == "application/zip":
		return fmt.Errorf("the zip archive is truncated or corrupt: %w", cause)
	case strings.HasPrefix(contentType, "text/html"):
		return errors.New("the feed is an HTML page, not a zip archive")
	default:
		return fmt.Errorf("the feed is not a zip archive: its content type is %s", contentType)
	}
}

// findFeedDirectory returns the root directory when it has trips.txt, else the one subdirectory that has it.
func findFeedDirectory(files []*zip.File) (string, error) {
	var directories []string
	for _, file := range files {
		if directory, name := splitEntryName(file); name == "trips.txt" {
			if directory == "" {
				return "", nil
			}
			directories = append(directories, directory)
		}
	}
	switch len(directories) {
	case 0:
		return "", errors.New("required file trips.txt is missing")
	case 1:
		return directories[0], nil
	default:
		return "", fmt.Errorf("the archive has more than one feed: in %q and %q", directories[0], directories[1])
	}
}

func splitEntryName(file *zip.File) (directory, name string) {
	directory, name = path.Split(strings.ReplaceAll(file.Name, `\`, "/"))
	return directory, strings.ToLower(name)
}

func (a archive) checkRequiredFiles() error {
	for _, name := range requiredFileNames {
		if a[name] == nil {
			return fmt.Errorf("required file %s is missing", name)
		}
	}
	if a["calendar.txt"] == nil && a["calendar_dates.txt"] == nil {
		return errors.New("required file calendar.txt or calendar_dates.txt is missing")
	}
	return nil
}
