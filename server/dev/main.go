// Command dev is the development server: the real app with stand-in providers, sample data and /dev routes.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// buckets.
	_ "gocloud.dev/blob/memblob"  // Registers mem:// buckets.

	"pitkaki/server/dev/fake"
	"pitkaki/server/dev/seed"
	"pitkaki/server/internal/app"
	"pitkaki/server/internal/config"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":                 "postgres:///pitkaki_dev",
	"JWT_SECRET":                   "development-secret-that-protects-nothing",
	"SMTP_URL":                     "unused",
	"UPLOAD_BUCKET_URL":            "file://./.dev-uploads?create_dir=true&no_tmp_dir=true",
	"IDENTITY_RETURN_URL_PREFIXES": "pitkaki://,exp://,http://localhost:,http://127.0.0.1:",
	"CODE_RESEND_INTERVAL":         "0s",
	"CODES_PER_CONTACT_PER_HOUR":   "100000",
	"CODES_PER_ADDRESS_PER_HOUR":   "100000",
	"SMS_CODES_PER_DAY":            "100000",
}

type standIns struct {
	clock  *fake.Clock
	codes  *fake.CodeSender
	pushes *fake.PushSender
}

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *shouldReset)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, shouldReset bool) error {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on %s: stop the program that uses it, or set API_PORT to a free port", settings.HTTPAddress)
	}
	if err := createDatabase(ctx, settings.Database.URL, shouldReset); err != nil {
		return err
	}
	bucket, err := blob.OpenBucket(ctx, settings.UploadBucketURL)
	if err != nil {
		return fmt.Errorf("open UPLOAD_BUCKET_URL: %w", err)
	}
	defer bucket.Close()

	gin.SetMode(gin.ReleaseMode)
	fakes := standIns{clock: &fake.Clock{}, codes: &fake.CodeSender{}, pushes: &fake.PushSender{}}
	instance, err := app.New(ctx, settings, app.Dependencies{
		Clock:      fakes.clock,
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Bucket:     bucket,
		Mail:       fakes.codes,
		SMS:        fakes.codes,
		Push:       fakes.pushes,
		Identity:   &fake.IdentityProvider{Person: samplePerson},
		Middleware: []gin.HandlerFunc{allowBrowserPreview()},
	})
	if err != nil {
		return err
	}
	defer instance.Close()
	mountDevRoutes(instance, fakes)
	mountIdentityPage(instance.Router)
	if err := seed.Run(ctx, instance, fakes.clock, fakes.codes); err != nil {
		return err
	}
	printTestLogins()
	fakes.codes.OnCode = func(contact, code string) { fmt.Printf("Sign-in code for %s: %s\n", contact, code) }

	stopSchedule, err := instance.StartSchedule(ctx)
	if err != nil {
		return err
	}
	defer stopSchedule()
	return instance.Serve(ctx, listener)
}

func allowBrowserPreview() gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	return cors.New(corsConfig)
}

func printTestLogins() {
	fmt.Printf(`Test logins (each sign-in code is printed here):
  Motorist             %s
  Workshop owner       %s
  Workshop staff       %s
  Unapproved workshop  %s
To approve a newly registered workshop, run this in psql on the dev database:
  UPDATE workshops SET approved = true WHERE NOT approved AND unlisted_at IS NULL;
`, seed.MotoristEmail, seed.WorkshopEmail, seed.StaffEmail, seed.UnapprovedWorkshopEmail)
}
