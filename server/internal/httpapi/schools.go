package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/school"
)

func (h *Handler) ListSchools(ctx context.Context, _ api.ListSchoolsRequestObject) (api.ListSchoolsResponseObject, error) {
	schools, err := school.List(h.getDB(ctx))
	return api.ListSchools200JSONResponse{Items: schools}, err
}

func (h *Handler) CreateSchool(ctx context.Context, request api.CreateSchoolRequestObject) (api.CreateSchoolResponseObject, error) {
	created, err := school.Create(h.getDB(ctx), *request.Body)
	return api.CreateSchool201JSONResponse(created), err
}

func (h *Handler) ListYearGroups(ctx context.Context, _ api.ListYearGroupsRequestObject) (api.ListYearGroupsResponseObject, error) {
	yearGroups, err := school.ListYearGroups(h.getDB(ctx))
	return api.ListYearGroups200JSONResponse{Items: yearGroups}, err
}
