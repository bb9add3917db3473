package seed

func (s *seeder) seedShop() error { return nil }
