package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

type commandResult struct {
	exitCode       int
	stdout, stderr string
}

func runLontar(t *testing.T, environ []string, arguments ...string) commandResult {
	var stdout, stderr strings.Builder
	exitCode := runCommand(t.Context(), invocation{arguments: arguments, environ: environ, stdout: &stdout, stderr: &stderr})
	return commandResult{exitCode: exitCode, stdout: stdout.String(), stderr: stderr.String()}
}

func (r commandResult) requireFailure(t *testing.T, expectedMessage string) {
	t.Helper()
	require.Equal(t, exitFailure, r.exitCode)
	require.Contains(t, r.stderr, expectedMessage)
}

func TestHelpListsEveryCommand(t *testing.T) {
	t.Parallel()
	result := runLontar(t, nil, "--help")

	require.Zero(t, result.exitCode)
	for name := range commands {
		require.Contains(t, result.stdout, "lontar "+name)
	}
}

func TestWrongArgumentsPrintCauseAndUsage(t *testing.T) {
	t.Parallel()
	argumentsByExpectedCause := map[string][]string{
		"no command given":                         {},
		`unknown command "start"`:                  {"start"},
		"create-admin has 3 arguments, expected 2": {"create-admin", "budi@example.com", "Budi", "Santoso"},
	}
	for expectedCause, arguments := range argumentsByExpectedCause {
		result := runLontar(t, nil, arguments...)

		require.Equal(t, commandResult{exitCode: exitUsageError, stderr: "lontar: " + expectedCause + "\n\n" + usage}, result)
	}
}

func TestProductionBinaryDependsOnNoDevOrTestkitPackage(t *testing.T) {
	t.Parallel()
	output, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	importPaths := strings.Fields(string(output))
	require.Contains(t, importPaths, "lontar/server/internal/server")
	for _, importPath := range importPaths {
		require.NotRegexp(t, `^lontar/server/(dev|testkit)\b`, importPath)
	}
}
