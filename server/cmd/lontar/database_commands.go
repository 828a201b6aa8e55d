package main

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"os"

	"lontar/server/internal/account"
	"lontar/server/internal/catalog"
	"lontar/server/internal/clock"
	"lontar/server/internal/config"
	"lontar/server/internal/database"
	"lontar/server/internal/identifier"
	"lontar/server/internal/server"
)

func runMigrate(ctx context.Context, call invocation) error {
	db, err := openDatabase(ctx, call.environ)
	if err != nil {
		return err
	}
	db.Pool.Close()
	fmt.Fprintln(call.stdout, "The database is up to date.")
	return nil
}

func runCreateAdmin(ctx context.Context, call invocation) error {
	typedIdentifier, fullName := call.arguments[0], call.arguments[1]
	normalizedIdentifier, err := identifier.Normalize(typedIdentifier)
	if err != nil {
		return fmt.Errorf("IDENTIFIER %q is not an email address or an Indonesian mobile number", typedIdentifier)
	}
	db, err := openDatabase(ctx, call.environ)
	if err != nil {
		return err
	}
	defer db.Pool.Close()

	accounts := account.Service{DB: db, Clock: clock.System{}, Logger: slog.New(slog.NewJSONHandler(call.stderr, nil))}
	administrator, err := accounts.CreateAdministrator(ctx, normalizedIdentifier, fullName)
	if err != nil {
		return fmt.Errorf("%s: %w", normalizedIdentifier, err)
	}
	fmt.Fprintf(call.stdout, "Created administrator %s, who signs in as %s.\n", administrator.FullName, administrator.Identifier)
	return nil
}

func runImportRegions(ctx context.Context, call invocation) error {
	path := call.arguments[0]
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx, call.environ)
	if err != nil {
		return err
	}
	defer db.Pool.Close()

	catalogService := catalog.Service{DB: db}
	counts, err := catalogService.ImportRegions(ctx, bytes.NewReader(content))
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	fmt.Fprintf(call.stdout, "Imported %d villages in %d districts.\n", counts.VillageCount, counts.DistrictCount)
	return nil
}

func openDatabase(ctx context.Context, environ []string) (*database.DB, error) {
	settings, err := config.Parse[config.Database](environ)
	if err != nil {
		return nil, err
	}
	return server.OpenDatabase(ctx, settings.DatabaseURL)
}
