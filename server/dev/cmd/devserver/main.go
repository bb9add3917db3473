// Command devserver runs the server with a fake gateway, a movable clock and sample data.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"cabas/dev/devclock"
	"cabas/dev/devdatabase"
	"cabas/dev/fakegateway"
	"cabas/dev/seed"
	"cabas/internal/app"
	"cabas/internal/apperror"
	"cabas/internal/config"
	"cabas/internal/httpapi"
	"cabas/internal/mail"
)

func main() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.Load(map[string]any{
		"DATABASE_URL":     devdatabase.DefaultURL,
		"DEFAULT_LANGUAGE": "en", // The seed is in English.
		"SMTP_HOST":        "127.0.0.1",
		"SMTP_PORT":        1025,
		"SMTP_SECURITY":    "none",
		"MAIL_FROM":        "store@cabas.example",
		"PRIVACY_URL":      "https://cabas.example/privacy",
		"TERMS_URL":        "https://cabas.example/terms",
	})
	if err != nil {
		return err
	}
	if err := devdatabase.EnsureExists(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	gateway, err := fakegateway.Open(ctx, settings.DatabaseURL, settings.PublicURL)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings)
	if err != nil {
		return err
	}
	clock := &devclock.Clock{}
	server, err := app.New(ctx, settings, app.Dependencies{
		Gateway:    gateway,
		Mailer:     mailer,
		GetNow:     clock.Now,
		Middleware: []gin.HandlerFunc{allowBrowserPreview()},
	})
	if err != nil {
		return err
	}
	gateway.RegisterRoutes(server.Router, server.DB)
	registerClockRoute(server, clock)
	if err := seed.EnsureSeeded(server.DB.WithContext(ctx), gateway); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}

	fmt.Printf("\nAPI         %s\nApp         http://localhost:8081\nMail inbox  http://127.0.0.1:1080\n%s\n\n",
		settings.PublicURL, seed.DescribeLogins())
	return server.Serve(ctx)
}

// allowBrowserPreview lets the app's web build, which has another origin, call the API.
func allowBrowserPreview() gin.HandlerFunc {
	settings := cors.DefaultConfig()
	settings.AllowAllOrigins = true
	settings.AddAllowHeaders("Authorization")
	return cors.New(settings)
}

func registerClockRoute(server *app.App, clock *devclock.Clock) {
	server.Router.PUT("/dev/clock", func(c *gin.Context) {
		var body struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			httpapi.RespondWithError(c, apperror.InvalidField("now", "invalid"))
			return
		}
		clock.Set(body.Now)
		if err := server.Jobs.CheckDeadlines(c.Request.Context()); err != nil {
			httpapi.RespondWithError(c, err)
			return
		}
		c.Status(http.StatusNoContent)
	})
}
