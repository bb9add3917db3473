package seed

func (s *seeder) seedActivities() error { return nil }
