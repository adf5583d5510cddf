package upload

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"pitkaki/server/internal/apperror"
)

const (
	// MaxPhotoBytes is the size limit of an uploaded file.
	MaxPhotoBytes = 10 << 20
	maxPixelCount = 50_000_000
	// The resampler's memory grows with the longest edge, which the pixel count alone does not bound.
	maxEdgePixels = 30_000

	fullEdgePixels      = 1600
	thumbnailEdgePixels = 400
	jpegQuality         = 82
)

// imaging also registers TIFF, BMP and GIF, so formats are allowed by name.
var allowedFormats = []string{"jpeg", "png", "webp"}

func newUnreadablePhotoError() error {
	return apperror.InvalidField("file", "Choose a JPEG, PNG or WebP photo.")
}

// checkPhoto reads only the header of content, so an oversized image is refused before decoding.
func checkPhoto(content []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(allowedFormats, format) || header.Width == 0 || header.Height == 0 {
		return newUnreadablePhotoError()
	}
	if header.Width*header.Height > maxPixelCount {
		return apperror.InvalidField("file", "Choose a photo of up to 50 megapixels.")
	}
	if max(header.Width, header.Height) > maxEdgePixels {
		return apperror.InvalidField("file", "Choose a photo of up to 30,000 pixels on each side.")
	}
	return nil
}

// encodePhoto returns content as an upright JPEG with no metadata, in each Size.
func encodePhoto(content []byte) (map[Size][]byte, error) {
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, newUnreadablePhotoError()
	}
	fitted := imaging.Fit(decoded, fullEdgePixels, fullEdgePixels, imaging.Linear)
	// JPEG has no alpha channel, and transparency would otherwise turn black.
	background := imaging.New(fitted.Bounds().Dx(), fitted.Bounds().Dy(), color.White)
	full := imaging.Overlay(background, fitted, image.Point{}, 1)
	thumbnail := imaging.Fit(full, thumbnailEdgePixels, thumbnailEdgePixels, imaging.Linear)

	files := map[Size][]byte{}
	for size, photo := range map[Size]image.Image{SizeFull: full, SizeThumbnail: thumbnail} {
		var buffer bytes.Buffer
		if err := imaging.Encode(&buffer, photo, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, fmt.Errorf("encode %s photo: %w", size, err)
		}
		files[size] = buffer.Bytes()
	}
	return files, nil
}
