package importer

import (
	"cmp"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/activity"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/realtime"
)

// load reads each table whole and leaves the matching to Go. Right after a first import the statistics
// describe empty tables, and PostgreSQL then joins them to a file's keys in quadratic time.
func (p *familyPlan) load(tx *gorm.DB) error {
	pupils, pupilsErr := database.ScanAll[pupilRecord](tx.Raw(`
		SELECT id, external_id, full_name, school_id, year_group, archived FROM pupils WHERE external_id IS NOT NULL`))
	accounts, accountsErr := database.ScanAll[accountRecord](tx.Raw(`
		SELECT id, email, full_name, coalesce(phone, '') AS phone, role, password_hash IS NOT NULL AS has_password
		FROM accounts`))
	p.pupils = indexBy(pupils, func(pupil pupilRecord) string { return pupil.ExternalID })
	p.accounts = indexBy(accounts, func(account accountRecord) string { return account.Email })

	var schoolsErr, yearGroupsErr, linksErr, removedLinksErr error
	p.schools, schoolsErr = loadSchools(tx)
	p.yearGroups, yearGroupsErr = loadYearGroups(tx)
	p.isLinked, linksErr = loadLinks(tx.Raw(`SELECT pupil_id, parent_id FROM pupil_parents`))
	p.isLinkRemoved, removedLinksErr = loadLinks(tx.Raw(`SELECT pupil_id, parent_id FROM removed_parent_links`))
	return cmp.Or(pupilsErr, accountsErr, schoolsErr, yearGroupsErr, linksErr, removedLinksErr)
}

func loadLinks(query *gorm.DB) (map[parentLink]bool, error) {
	links, err := database.ScanAll[parentLink](query)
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
		SET full_name = excluded.full_name, school_id = excluded.school_id, year_group = excluded.year_group
		WHERE NOT pupils.archived`, p.changedPupils)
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

// storeParents respects an anonymisation or an unlinking that an administrator has made since load.
func (p *familyPlan) storeParents(tx *gorm.DB) error {
	err := execWithRows(tx, `
		INSERT INTO accounts (id, role, email, full_name, phone, language)
		SELECT id, 'parent', email, full_name, nullif(phone, ''), language
		FROM json_to_recordset(CAST(? AS json)) AS input (id uuid, email text, full_name text, phone text, language text)
		ON CONFLICT (id) DO UPDATE SET full_name = excluded.full_name, phone = excluded.phone
		WHERE accounts.anonymised_at IS NULL`, p.changedParents)
	if err != nil {
		return database.MapConstraintError(err, map[string]error{"accounts_email_key": errConcurrentChange})
	}
	return execWithRows(tx, `
		INSERT INTO pupil_parents (pupil_id, parent_id)
		SELECT * FROM json_to_recordset(CAST(? AS json)) AS input (pupil_id uuid, parent_id uuid)
		WHERE parent_id NOT IN (SELECT id FROM accounts WHERE anonymised_at IS NOT NULL)
			AND pupil_id NOT IN (SELECT id FROM pupils WHERE anonymised_at IS NOT NULL)
		EXCEPT SELECT pupil_id, parent_id FROM removed_parent_links
		ON CONFLICT DO NOTHING`, p.newLinks)
}

func (p *familyPlan) publishChanges(tx *gorm.DB) error {
	changedPupils := indexBy(p.changedPupils, func(pupil pupilRecord) uuid.UUID { return pupil.ID })
	isAffected := map[uuid.UUID]bool{}
	for link := range p.isLinked {
		if _, isChanged := changedPupils[link.PupilID]; isChanged {
			isAffected[link.ParentID] = true
		}
	}
	for _, link := range p.newLinks {
		isAffected[link.ParentID] = true
	}
	if err := family.PublishPupilsChange(tx, slices.Collect(maps.Keys(isAffected))); err != nil {
		return err
	}
	return realtime.PublishToAdmins(tx, "/admin")
}
