// Command lontar is the production entry point.
package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"
	"slices"
	"syscall"
)

const usage = `Usage:
  lontar serve                          Serve the API and run background jobs
  lontar migrate                        Apply pending database migrations
  lontar create-admin IDENTIFIER NAME   Create an administrator
  lontar import-regions FILE            Replace the districts and villages from a CSV file

IDENTIFIER is an email address or a mobile number. Quote a NAME that has spaces.
Every command reads DATABASE_URL and applies pending migrations first.
docs/deployment.md lists the other environment variables of serve.
`

const (
	exitFailure    = 1
	exitUsageError = 2
)

// invocation is what a command receives from the operating system.
type invocation struct {
	arguments []string
	environ   []string
	stdout    io.Writer
	stderr    io.Writer
}

type command struct {
	argumentCount int
	run           func(context.Context, invocation) error
}

var commands = map[string]command{
	"serve":          {0, runServe},
	"migrate":        {0, runMigrate},
	"create-admin":   {2, runCreateAdmin},
	"import-regions": {1, runImportRegions},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)
	os.Exit(runCommand(ctx, invocation{arguments: os.Args[1:], environ: os.Environ(), stdout: os.Stdout, stderr: os.Stderr}))
}

// runCommand returns the exit code.
func runCommand(ctx context.Context, call invocation) int {
	if len(call.arguments) == 0 {
		return reportUsageError(call, "no command given")
	}
	name := call.arguments[0]
	if name == "help" || slices.Contains(call.arguments, "--help") || slices.Contains(call.arguments, "-h") {
		fmt.Fprint(call.stdout, usage)
		return 0
	}
	selectedCommand, ok := commands[name]
	if !ok {
		return reportUsageError(call, "unknown command %q", name)
	}
	call.arguments = call.arguments[1:]
	if len(call.arguments) != selectedCommand.argumentCount {
		return reportUsageError(call, "%s has %d arguments, expected %d", name, len(call.arguments), selectedCommand.argumentCount)
	}
	if err := selectedCommand.run(ctx, call); err != nil {
		fmt.Fprintf(call.stderr, "lontar %s: %v\n", name, err)
		return exitFailure
	}
	return 0
}

func reportUsageError(call invocation, format string, values ...any) int {
	fmt.Fprintf(call.stderr, "lontar: %s\n\n%s", fmt.Sprintf(format, values...), usage)
	return exitUsageError
}
