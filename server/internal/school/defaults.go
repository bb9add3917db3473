package school

import (
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/i18n"
)

// stages are those of the Spanish school system, youngest first. Each has the message year_group.<id>.
var stages = []struct {
	id        string
	yearCount int
}{{"infant", 3}, {"primary", 6}, {"eso", 4}, {"bachillerato", 2}}

// EnsureDefaults gives a new database its first school year, and year groups named in language. It changes
// nothing in a database that has a current school year.
func EnsureDefaults(db *gorm.DB, language i18n.Language) error {
	return db.Transaction(func(tx *gorm.DB) error {
		inserted := tx.Exec(`INSERT INTO school_years (start_year, status) VALUES (?, 'current') ON CONFLICT DO NOTHING`,
			computeFirstStartYear(tx.NowFunc()))
		if inserted.Error != nil || inserted.RowsAffected == 0 {
			return inserted.Error
		}
		// The migration that creates the table fills it without knowing the language.
		if err := tx.Exec(`DELETE FROM year_groups`).Error; err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO year_groups (name, position) SELECT * FROM unnest(CAST(? AS text[])) WITH ORDINALITY`,
			pq.Array(listDefaultYearGroups(language))).Error
	})
}

// Books go on sale in June, so from that month on the first year is the one that starts in September.
func computeFirstStartYear(now time.Time) int {
	if now.Month() < time.June {
		return now.Year() - 1
	}
	return now.Year()
}

func listDefaultYearGroups(language i18n.Language) []string {
	var names []string
	for _, stage := range stages {
		for index := range stage.yearCount {
			names = append(names, language.Translate("year_group."+stage.id, i18n.Params{"Number": index + 1}))
		}
	}
	return names
}
