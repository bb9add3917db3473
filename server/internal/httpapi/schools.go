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

func (h *Handler) GetSchool(ctx context.Context, request api.GetSchoolRequestObject) (api.GetSchoolResponseObject, error) {
	found, err := school.Get(h.getDB(ctx), request.ID)
	return api.GetSchool200JSONResponse(found), err
}

func (h *Handler) CreateSchool(ctx context.Context, request api.CreateSchoolRequestObject) (api.CreateSchoolResponseObject, error) {
	created, err := school.Create(h.getDB(ctx), *request.Body)
	return api.CreateSchool201JSONResponse(created), err
}

func (h *Handler) UpdateSchool(ctx context.Context, request api.UpdateSchoolRequestObject) (api.UpdateSchoolResponseObject, error) {
	updated, err := school.Update(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdateSchool200JSONResponse(updated), err
}

func (h *Handler) DeleteSchool(ctx context.Context, request api.DeleteSchoolRequestObject) (api.DeleteSchoolResponseObject, error) {
	return api.DeleteSchool204Response{}, school.Delete(h.getDB(ctx), request.ID)
}

func (h *Handler) ListSchoolYears(ctx context.Context, _ api.ListSchoolYearsRequestObject) (api.ListSchoolYearsResponseObject, error) {
	years, err := school.ListYears(h.getDB(ctx))
	return api.ListSchoolYears200JSONResponse{Items: years}, err
}

func (h *Handler) ListYearGroups(ctx context.Context, _ api.ListYearGroupsRequestObject) (api.ListYearGroupsResponseObject, error) {
	yearGroups, err := school.ListYearGroups(h.getDB(ctx))
	return api.ListYearGroups200JSONResponse{Items: yearGroups}, err
}

func (h *Handler) CreateYearGroup(ctx context.Context, request api.CreateYearGroupRequestObject) (api.CreateYearGroupResponseObject, error) {
	created, err := school.CreateYearGroup(h.getDB(ctx), request.Body.Name)
	return api.CreateYearGroup201JSONResponse(created), err
}

func (h *Handler) RenameYearGroup(ctx context.Context, request api.RenameYearGroupRequestObject) (api.RenameYearGroupResponseObject, error) {
	return api.RenameYearGroup204Response{}, school.RenameYearGroup(h.getDB(ctx), request.Params.Name, request.Body.Name)
}

func (h *Handler) ReorderYearGroups(ctx context.Context, request api.ReorderYearGroupsRequestObject) (api.ReorderYearGroupsResponseObject, error) {
	return api.ReorderYearGroups204Response{}, school.ReorderYearGroups(h.getDB(ctx), request.Body.Names)
}

func (h *Handler) DeleteYearGroup(ctx context.Context, request api.DeleteYearGroupRequestObject) (api.DeleteYearGroupResponseObject, error) {
	return api.DeleteYearGroup204Response{}, school.DeleteYearGroup(h.getDB(ctx), request.Params.Name)
}
