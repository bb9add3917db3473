package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/i18n"
)

// pupilRecord's JSON names are the pupils table's columns.
type pupilRecord struct {
	ID         uuid.UUID `json:"id"`
	ExternalID string    `json:"external_id"`
	FullName   string    `json:"full_name"`
	SchoolID   uuid.UUID `json:"school_id"`
	YearGroup  string    `json:"year_group"`
	Archived   bool      `json:"-"`
}

type accountRecord struct {
	ID                     uuid.UUID
	Email, FullName, Phone string
	Role                   api.Role
	// HasPassword means that the parent maintains their own name and phone.
	HasPassword bool
}

type parentLink struct {
	PupilID  uuid.UUID `json:"pupil_id"`
	ParentID uuid.UUID `json:"parent_id"`
}

// familyPlan's maps hold the stored records with the changes of the rows added so far.
type familyPlan struct {
	schools, yearGroups directory
	pupils              map[string]pupilRecord
	accounts            map[string]accountRecord
	isLinked            map[parentLink]bool
	isLinkRemoved       map[parentLink]bool
	pupilRowNumbers     map[string]int
	isParentSeen        map[string]bool

	changedPupils  []pupilRecord
	changedParents []parentRow
	newLinks       []parentLink
	// transferredPupilIDs are the pupils who change school.
	transferredPupilIDs []uuid.UUID
}

// ImportFamilies adds and updates pupils, by external id, and their parents, by email. It removes nothing
// and sends no invitation.
func ImportFamilies(db *gorm.DB, file File) (api.ImportResult, error) {
	changes := &familyPlan{pupilRowNumbers: map[string]int{}, isParentSeen: map[string]bool{}}
	return runImport(db, file, familyLayout, changes)
}

func (p *familyPlan) addRow(row *rowParser) outcome {
	pupil := pupilRecord{
		ExternalID: row.readIdentifier(pupilIDColumn, maxExternalIDLength),
		FullName:   row.readName(pupilNameColumn, pupilSurnameColumn, pupilSecondSurnameColumn),
		SchoolID:   row.readRecord(schoolColumn, p.schools).ID,
		YearGroup:  row.readRecord(yearGroupColumn, p.yearGroups).Name,
	}
	parents := row.readParents()
	stored, isKnown := p.pupils[pupil.ExternalID]
	if pupil.ID = stored.ID; !isKnown {
		pupil.ID = uuid.New()
	}
	firstRowNumber, isRepeated := p.pupilRowNumbers[pupil.ExternalID]
	switch {
	case stored.Archived:
		row.reject(pupilIDColumn, "pupil_row_archived", i18n.Params{"Name": stored.FullName})
	case isRepeated && pupil != stored:
		row.reject(pupilIDColumn, "row_conflict", i18n.Params{"Row": firstRowNumber})
	}
	if p.checkParents(row, parents); row.problem != nil {
		return outcome{}
	}

	p.pupils[pupil.ExternalID], p.pupilRowNumbers[pupil.ExternalID] = pupil, cmp.Or(firstRowNumber, row.Number)
	if pupil != stored {
		p.changedPupils = append(p.changedPupils, pupil)
	}
	if isKnown && pupil.SchoolID != stored.SchoolID {
		p.transferredPupilIDs = append(p.transferredPupilIDs, pupil.ID)
	}
	schoolName := p.schools.joinNames(pupil.SchoolID)
	details := []string{pupil.FullName, schoolName, pupil.YearGroup}
	var parentChanges []string
	for _, parent := range parents {
		details = append(details, parent.Email)
		parentChanges = slices.Concat(parentChanges, p.addParent(row, parent), p.addLink(row, pupil.ID, parent))
	}
	if !isKnown {
		if len(parents) == 0 {
			row.warn("pupil_without_parent", i18n.Params{"Name": pupil.FullName})
		}
		return newCreatedOutcome(details...)
	}

	changes := slices.Concat(
		row.describeChange(pupilNameColumn, stored.FullName, pupil.FullName),
		row.describeChange(schoolColumn, p.schools.joinNames(stored.SchoolID), schoolName),
		row.describeChange(yearGroupColumn, stored.YearGroup, pupil.YearGroup),
		parentChanges)
	switch {
	case len(changes) > 0:
		return newUpdatedOutcome(pupil.FullName, changes)
	case isRepeated:
		return newRepeatedOutcome(firstRowNumber)
	}
	return newUnchangedOutcome(pupil.FullName)
}

func (p *familyPlan) checkParents(row *rowParser, parents []parentRow) {
	for _, parent := range parents {
		switch account, isKnown := p.accounts[parent.Email]; {
		case isKnown && account.Role != api.RoleParent:
			row.reject(parent.columns.email, "cell_staff_email", nil)
		case !isKnown && parent.FullName == "":
			row.reject(parent.columns.name, "cell_required", nil)
		}
	}
}

// addParent applies the first row that names a parent, and returns what it changes.
func (p *familyPlan) addParent(row *rowParser, parent parentRow) []string {
	stored, isKnown := p.accounts[parent.Email]
	if p.isParentSeen[parent.Email] || stored.HasPassword {
		return nil
	}
	p.isParentSeen[parent.Email] = true
	parent.FullName, parent.Phone = cmp.Or(parent.FullName, stored.FullName), cmp.Or(parent.Phone, stored.Phone)
	if parent.ID = stored.ID; !isKnown {
		parent.ID = uuid.New()
		p.accounts[parent.Email] = accountRecord{ID: parent.ID, Role: api.RoleParent}
		p.changedParents = append(p.changedParents, parent)
		return nil
	}
	changes := slices.Concat(
		row.describeChange(parent.columns.name, stored.FullName, parent.FullName),
		row.describeChange(parent.columns.phone, stored.Phone, parent.Phone))
	if len(changes) > 0 {
		p.changedParents = append(p.changedParents, parent)
	}
	return changes
}

// addLink links a parent unless an administrator removed that link, and returns what it changes.
func (p *familyPlan) addLink(row *rowParser, pupilID uuid.UUID, parent parentRow) []string {
	link := parentLink{PupilID: pupilID, ParentID: p.accounts[parent.Email].ID}
	switch {
	case p.isLinked[link]:
		return nil
	case p.isLinkRemoved[link]:
		row.warn("link_not_restored", i18n.Params{"Email": parent.Email})
		return nil
	}
	p.isLinked[link] = true
	p.newLinks = append(p.newLinks, link)
	return []string{"+ " + parent.Email}
}
