package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"lontar/server/internal/blobstore"
	"lontar/server/internal/encryption"
	"lontar/server/internal/server"
)

const encryptionKey = "lontar development key, 32 bytes"

func addStorage(ctx context.Context, deps *server.Dependencies, settings devSettings) error {
	blobDirectory, err := prepareStorage(ctx, settings)
	if err != nil {
		return err
	}
	if deps.Blobs, err = blobstore.NewDisk(blobDirectory); err != nil {
		return err
	}
	if deps.Keyring, err = encryption.NewKeyring(map[byte][]byte{1: []byte(encryptionKey)}); err != nil {
		return err
	}
	if deps.DB, err = server.OpenDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	return server.RegisterEncryptionKeys(ctx, deps.DB, deps.Keyring)
}

// prepareStorage creates the database that DATABASE_URL names, and returns its blob directory.
func prepareStorage(ctx context.Context, settings devSettings) (string, error) {
	poolConfig, err := pgxpool.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := poolConfig.ConnConfig.Database
	if !filepath.IsLocal(databaseName) {
		return "", errors.New("DATABASE_URL must name a database, as in postgres:///lontar_dev")
	}
	blobDirectory := filepath.Join(settings.DataDirectory, databaseName)

	poolConfig.ConnConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, poolConfig.ConnConfig)
	if err != nil {
		return "", fmt.Errorf("PostgreSQL is unreachable; start it or set DATABASE_URL: %w", err)
	}
	defer conn.Close(ctx)

	if settings.ResetDatabase {
		if err := dropDatabase(ctx, conn, databaseName); err != nil {
			return "", fmt.Errorf("drop database %q of DATABASE_URL: %w", databaseName, err)
		}
		if err := os.RemoveAll(blobDirectory); err != nil {
			return "", fmt.Errorf("remove blob directory: %w", err)
		}
	}
	if err := createMissingDatabase(ctx, conn, databaseName); err != nil {
		return "", fmt.Errorf("create database %q of DATABASE_URL: %w", databaseName, err)
	}
	return blobDirectory, nil
}

func dropDatabase(ctx context.Context, conn *pgx.Conn, databaseName string) error {
	_, err := conn.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{databaseName}.Sanitize()+" WITH (FORCE)")
	return err
}

func createMissingDatabase(ctx context.Context, conn *pgx.Conn, databaseName string) error {
	var exists bool
	err := conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	return err
}
