package seed

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"cabas/api"
	"cabas/internal/auth"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/i18n"
)

// Password is the password of every test login.
const Password = "cabas-dev-password"

// otherFamilyCount is the number of families, besides the test logins', that fill lists and reports.
const otherFamilyCount = 64

var logins = []struct {
	localPart, fullName string
	role                api.Role
}{
	{"parent", "Elena Ferrer", api.RoleParent},
	{"parent2", "David Soler", api.RoleParent},
	{"new-parent", "Pau Vidal", api.RoleParent},
	{"shop", "Rosa Marín", api.RoleShop},
	{"admin", "Carmen Ibáñez", api.RoleAdmin},
}

var (
	pupilNames  = []string{"Hugo", "Martina", "Álvaro", "Sofía", "Iñaki", "Julia", "Mateo", "Carla", "Leo"}
	parentNames = []string{"Ana", "Javier", "Marta", "Sergio", "Laura", "Raúl", "Irene"}
	surnames    = []string{"García", "Muñoz", "Álvarez", "Romero", "Navarro", "Ortega", "Zamora", "Castillo"}
)

// DescribeLogins lists the test logins for the console.
func DescribeLogins() string {
	emails := make([]string, len(logins))
	for index, login := range logins {
		emails[index] = login.localPart + "@cabas.example"
	}
	return "Logins      " + strings.Join(emails, ", ") + "\nPassword    " + Password
}

func (s *seeder) seedLogins() error {
	passwordHash, err := auth.HashPassword(Password)
	if err != nil {
		return err
	}
	for _, login := range logins {
		if err := s.createAccount(login.localPart, login.fullName, login.role); err != nil {
			return err
		}
		if err := auth.StorePasswordHash(s.tx, s.accounts[login.localPart], passwordHash); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) seedFamilies() error {
	for _, pupil := range []struct{ fullName, school, yearGroup string }{
		{"Lucía Ferrer", "Monteverde", "Primary 4"},
		{"Marc Ferrer", "Monteverde", "Primary 1"},
		{"Nora Ferrer", "La Ribera", "ESO 2"},
	} {
		if err := s.createPupil(pupil.fullName, pupil.school, pupil.yearGroup, s.accounts["parent"], s.accounts["parent2"]); err != nil {
			return err
		}
	}
	for index := range otherFamilyCount {
		other := describeOtherFamily(index)
		if err := s.createAccount(other.parentLocalPart, other.parentName, api.RoleParent); err != nil {
			return err
		}
		if err := s.createPupil(other.pupilName, other.school, other.yearGroup, s.accounts[other.parentLocalPart]); err != nil {
			return err
		}
	}
	return nil
}

// otherFamily is a parent with one pupil.
type otherFamily struct {
	parentLocalPart, parentName, pupilName, school, yearGroup string
}

// describeOtherFamily returns the family with an index below otherFamilyCount.
func describeOtherFamily(index int) otherFamily {
	surname := surnames[index/len(schoolNames)] + " " + surnames[(index*3+1)%len(surnames)]
	yearGroups := slices.Concat(primaryYears, esoYears)
	parentName := parentNames[index%len(parentNames)] + " " + surname
	return otherFamily{
		parentLocalPart: formatSlug(parentName),
		parentName:      parentName,
		pupilName:       pupilNames[index%len(pupilNames)] + " " + surname,
		school:          schoolNames[index%len(schoolNames)],
		yearGroup:       yearGroups[(index+index/len(schoolNames))%len(yearGroups)],
	}
}

// seedAccountStatuses gives the test logins' password to every parent who has ordered or enrolled. Every
// second one of the others has an unanswered invitation.
func (s *seeder) seedAccountStatuses() error {
	err := s.tx.Exec(`
		UPDATE accounts SET password_hash = (SELECT password_hash FROM accounts WHERE id = ?)
		WHERE password_hash IS NULL AND id IN (
			SELECT parent_id FROM payments
			UNION SELECT parent_id FROM pupil_parents JOIN enrolments USING (pupil_id)
		)`, s.accounts["parent"]).Error
	if err != nil {
		return err
	}
	invitedIDs, err := database.ScanAll[uuid.UUID](s.tx.Raw(`
		SELECT id FROM (
			SELECT id, row_number() OVER (ORDER BY email) AS row_number FROM accounts WHERE password_hash IS NULL
		) parents WHERE row_number % 2 = 0`))
	if err != nil {
		return err
	}
	return auth.SendInvitations(s.rewindClock(3), invitedIDs...)
}

func (s *seeder) createAccount(localPart, fullName string, role api.Role) error {
	account, err := auth.CreateAccount(s.tx, auth.NewAccount{
		Role:     role,
		FullName: fullName,
		Email:    localPart + "@cabas.example",
		Phone:    new(fmt.Sprintf("600 555 %03d", len(s.accounts)+101)),
		SchoolID: new(s.schools["Monteverde"]),
		Language: i18n.English,
	})
	s.accounts[localPart] = account.ID
	if err != nil || role != api.RoleParent || localPart == "new-parent" {
		return err
	}
	_, err = family.CreateAddress(s.tx, account.ID, api.Address{
		Line1: fmt.Sprintf("Calle del Olmo %d, 3º B", len(s.accounts)+13), City: "Barcelona", Postcode: "08021", Province: "Barcelona",
	})
	return err
}

func (s *seeder) createPupil(fullName, schoolName, yearGroup string, parentIDs ...uuid.UUID) error {
	pupil, err := family.CreatePupil(s.tx, api.PupilInput{
		FullName: fullName, SchoolID: s.schools[schoolName], YearGroup: yearGroup, ParentIDs: parentIDs,
	})
	s.pupils[fullName] = pupil.ID
	return err
}
