package api

import (
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"bobbin/server/internal/media"
)

// mediaContentType keeps a browser from rendering an upload as a page.
const mediaContentType = "application/octet-stream"

// uploadMedia handles PUT /media/{key}.
func (h *Handler) uploadMedia(c *gin.Context) error {
	if c.Request.ContentLength < 0 {
		return errLengthRequired
	}
	ctx := c.Request.Context()
	upload := media.Upload{OwnerID: getOwnerID(ctx), MediaKey: c.Param("key"), SizeBytes: c.Request.ContentLength, Body: c.Request.Body}
	if err := h.Media.StoreUpload(ctx, upload); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}

// headMedia handles HEAD /media/{key}.
func (h *Handler) headMedia(c *gin.Context) error {
	ctx := c.Request.Context()
	item, err := h.Media.GetItem(ctx, getOwnerID(ctx), c.Param("key"))
	if err != nil {
		return err
	}
	c.Header("Accept-Ranges", "bytes")
	c.Header("Content-Length", strconv.FormatInt(item.SizeBytes, 10))
	c.Header("Content-Type", mediaContentType)
	c.Status(http.StatusOK)
	return nil
}

// downloadMedia handles GET /media/{key}.
func (h *Handler) downloadMedia(c *gin.Context) error {
	ctx := c.Request.Context()
	content, err := h.Media.OpenContent(ctx, getOwnerID(ctx), c.Param("key"))
	if err != nil {
		return err
	}
	defer content.Close()
	c.Header("Content-Type", mediaContentType)
	writer := &errorCapturingWriter{ResponseWriter: c.Writer}
	http.ServeContent(writer, c.Request, "", time.Time{}, content)
	return writer.err
}

// errorCapturingWriter withholds the plain-text errors of http.ServeContent, to be sent as JSON.
type errorCapturingWriter struct {
	http.ResponseWriter
	err error
}

func (w *errorCapturingWriter) WriteHeader(status int) {
	switch status {
	case http.StatusRequestedRangeNotSatisfiable:
		w.err = errInvalidRange
	case http.StatusInternalServerError:
		w.err = fmt.Errorf("seek object: %w", media.ErrStoreUnavailable)
	default:
		w.ResponseWriter.WriteHeader(status)
	}
}

func (w *errorCapturingWriter) Write(data []byte) (int, error) {
	if w.err != nil {
		return 0, w.err
	}
	return w.ResponseWriter.Write(data)
}
