package api

import "context"

// GetAccount handles GET /account.
func (h *Handler) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	ctx = getRequestContext(ctx)
	owner, err := h.Auth.GetAccount(ctx, getOwnerID(ctx))
	if err != nil {
		return nil, err
	}
	usedBytes, err := h.Media.MeasureUsage(ctx, owner.ID)
	if err != nil {
		return nil, err
	}
	return GetAccount200JSONResponse{
		AccountID:    owner.ID,
		Email:        owner.Email,
		StorageBytes: usedBytes,
		QuotaBytes:   h.Media.QuotaBytes,
	}, nil
}

// DeleteAccount handles DELETE /account.
func (h *Handler) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	ctx = getRequestContext(ctx)
	if err := h.Auth.DeleteAccount(ctx, getOwnerID(ctx)); err != nil {
		return nil, err
	}
	return DeleteAccount204Response{}, nil
}
