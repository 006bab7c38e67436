package api

import (
	"context"

	"bobbin/server/internal/record"
)

// ListFilms handles GET /films.
func (h *Handler) ListFilms(ctx context.Context, request ListFilmsRequestObject) (ListFilmsResponseObject, error) {
	page, err := h.listChanges(ctx, record.KindFilm, request.Params.Since)
	return ListFilms200JSONResponse{Films: toSyncRecords(page.Records), Cursor: page.Cursor, HasMore: page.HasMore, Epoch: page.Epoch}, err
}

// PutFilm handles PUT /films/{id}.
func (h *Handler) PutFilm(ctx context.Context, request PutFilmRequestObject) (PutFilmResponseObject, error) {
	version, err := h.putRecord(ctx, record.KindFilm, request.ID, request.Body)
	return PutFilm200JSONResponse{RemoteVersion: version}, err
}

// DeleteFilm handles DELETE /films/{id}.
func (h *Handler) DeleteFilm(ctx context.Context, request DeleteFilmRequestObject) (DeleteFilmResponseObject, error) {
	return DeleteFilm204Response{}, h.deleteRecord(ctx, record.KindFilm, request.ID, request.Params.RemoteVersion)
}
