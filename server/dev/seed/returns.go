package seed

func (s *seeder) seedReturns() error { return nil }
