package seed

func (s *seeder) seedAlerts() error { return nil }
