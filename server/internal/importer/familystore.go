package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/activity"
	"cabas/internal/apperror"
	"cabas/internal/auth"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/realtime"
	"cabas/internal/spreadsheet"
)

// errConcurrentChange answers an import that lost a race with an edit in the app.
var errConcurrentChange = apperror.Conflict("import_concurrent_change")

func (p *familyPlan) load(tx *gorm.DB, rows []spreadsheet.Row) error {
	emails := slices.Concat(listCells(rows, firstParentColumns.email), listCells(rows, secondParentColumns.email))
	for index, email := range emails {
		emails[index] = auth.NormalizeEmail(email)
	}
	externalIDs := pq.Array(listCells(rows, pupilIDColumn))

	pupils, pupilsErr := database.ScanAll[pupilRecord](tx.Raw(`
		SELECT id, external_id, full_name, school_id, year_group, archived FROM pupils
		WHERE external_id IN (SELECT unnest(CAST(? AS text[])))`, externalIDs))
	accounts, accountsErr := database.ScanAll[accountRecord](tx.Raw(`
		SELECT email, full_name, coalesce(phone, '') AS phone, role, password_hash IS NOT NULL AS has_password
		FROM accounts WHERE email IN (SELECT unnest(CAST(? AS text[])))`, pq.Array(emails)))
	p.pupils = indexBy(pupils, func(pupil pupilRecord) string { return pupil.ExternalID })
	p.accounts = indexBy(accounts, func(account accountRecord) string { return account.Email })

	var schoolsErr, yearGroupsErr, linksErr, removedLinksErr error
	p.schools, schoolsErr = loadSchools(tx)
	p.yearGroups, yearGroupsErr = loadYearGroups(tx)
	p.isLinked, linksErr = loadLinks(tx, "pupil_parents", externalIDs)
	p.isLinkRemoved, removedLinksErr = loadLinks(tx, "removed_parent_links", externalIDs)
	return cmp.Or(pupilsErr, accountsErr, schoolsErr, yearGroupsErr, linksErr, removedLinksErr)
}

func loadLinks(tx *gorm.DB, table string, externalIDs any) (map[parentLink]bool, error) {
	links, err := database.ScanAll[parentLink](tx.Raw(`
		SELECT links.pupil_id, accounts.email FROM `+table+` links
		JOIN pupils ON pupils.id = links.pupil_id JOIN accounts ON accounts.id = links.parent_id
		WHERE pupils.external_id IN (SELECT unnest(CAST(? AS text[])))`, externalIDs))
	isPresent := make(map[parentLink]bool, len(links))
	for _, link := range links {
		isPresent[link] = true
	}
	return isPresent, err
}

func (p *familyPlan) store(tx *gorm.DB) error {
	// Pupils are locked in the order of their ids.
	err := execWithRows(tx, `
		INSERT INTO pupils (id, external_id, full_name, school_id, year_group)
		SELECT * FROM json_to_recordset(CAST(? AS json))
			AS input (id uuid, external_id text, full_name text, school_id uuid, year_group text)
		ORDER BY id
		ON CONFLICT (id) DO UPDATE
		SET full_name = excluded.full_name, school_id = excluded.school_id, year_group = excluded.year_group`,
		p.changedPupils)
	if err != nil {
		return database.MapConstraintError(err, map[string]error{
			"pupils_external_id_key": errConcurrentChange,
			"pupils_school_id_fkey":  errConcurrentChange,
			"pupils_year_group_fkey": errConcurrentChange,
		})
	}
	if err := activity.EndPupilEnrolments(tx, p.transferredPupilIDs); err != nil {
		return err
	}
	if err := p.storeParents(tx); err != nil {
		return err
	}
	return p.publishChanges(tx)
}

// storeParents repeats the checks on role and removed links, which an administrator may just have changed.
func (p *familyPlan) storeParents(tx *gorm.DB) error {
	err := execWithRows(tx, `
		INSERT INTO accounts (role, email, full_name, phone, language)
		SELECT 'parent', email, full_name, nullif(phone, ''), language
		FROM json_to_recordset(CAST(? AS json)) AS input (email text, full_name text, phone text, language text)
		ON CONFLICT (email) DO UPDATE SET full_name = excluded.full_name, phone = excluded.phone
		WHERE accounts.role = 'parent'`, p.changedParents)
	if err != nil {
		return err
	}
	return execWithRows(tx, `
		INSERT INTO pupil_parents (pupil_id, parent_id)
		SELECT input.pupil_id, accounts.id
		FROM json_to_recordset(CAST(? AS json)) AS input (pupil_id uuid, email text)
		JOIN accounts ON accounts.email = input.email AND accounts.role = 'parent'
		EXCEPT SELECT pupil_id, parent_id FROM removed_parent_links
		ON CONFLICT DO NOTHING`, p.newLinks)
}

func (p *familyPlan) publishChanges(tx *gorm.DB) error {
	pupilIDs := make([]uuid.UUID, 0, len(p.changedPupils)+len(p.newLinks))
	for _, pupil := range p.changedPupils {
		pupilIDs = append(pupilIDs, pupil.ID)
	}
	for _, link := range p.newLinks {
		pupilIDs = append(pupilIDs, link.PupilID)
	}
	if err := family.PublishToParents(tx, pupilIDs, "/pupils"); err != nil {
		return err
	}
	return realtime.PublishToAdmins(tx, "/admin")
}

func indexBy[Key comparable, Record any](records []Record, getKey func(Record) Key) map[Key]Record {
	recordsByKey := make(map[Key]Record, len(records))
	for _, record := range records {
		recordsByKey[getKey(record)] = record
	}
	return recordsByKey
}
