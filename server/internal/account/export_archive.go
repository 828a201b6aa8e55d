package account

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"path"

	"lontar/server/api"
	"lontar/server/internal/auth"
)

var extensionByMediaType = map[string]string{"image/jpeg": ".jpg", "image/png": ".png", "application/pdf": ".pdf"}

// WriteExport streams export and its attachments to output as a ZIP archive. It holds one
// attachment in memory at a time, and no database connection while it writes.
func (s *Service) WriteExport(ctx context.Context, output io.Writer, export Export) error {
	archive := zip.NewWriter(output)
	if err := s.writeRecords(archive, export); err != nil {
		return err
	}
	for _, application := range export.applications {
		if err := s.writeAttachments(ctx, archive, export.owner, application); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (s *Service) writeRecords(archive *zip.Writer, export Export) error {
	for _, document := range []struct {
		fileName string
		value    any
	}{
		{"profile.json", export.profile},
		{"addresses.json", convertNilToEmpty(export.addresses)},
		{"applications.json", convertNilToEmpty(export.applications)},
		{"events.json", convertNilToEmpty(export.events)},
		{"payments.json", convertNilToEmpty(export.payments)},
		{"consents.json", convertNilToEmpty(export.consents)},
		{"access-log.json", convertNilToEmpty(export.accessLog)},
	} {
		content, err := json.MarshalIndent(document.value, "", "  ")
		if err != nil {
			return fmt.Errorf("encode %s: %w", document.fileName, err)
		}
		if err := s.writeEntry(archive, document.fileName, bytes.NewReader(content)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) writeAttachments(ctx context.Context, archive *zip.Writer, owner auth.Actor, application api.Application) error {
	directoryName := "draft-" + application.ID.String()
	if application.Reference != nil {
		directoryName = *application.Reference
	}
	for _, attachment := range application.Attachments {
		if attachment.Status != api.AttachmentStatusUploaded {
			continue
		}
		if err := s.writeAttachment(ctx, archive, owner, attachment, directoryName); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) writeAttachment(ctx context.Context, archive *zip.Writer, owner auth.Actor, attachment api.Attachment, directoryName string) error {
	download, err := s.Attachments.OpenAttachment(ctx, owner, attachment.ID)
	if err != nil {
		return err
	}
	defer download.Close()
	entryName := path.Join("attachments", directoryName, attachment.Kind+extensionByMediaType[download.Mime])
	return s.writeEntry(archive, entryName, download)
}

// writeEntry also deflates images, because a streaming ZIP reader cannot find the end of an
// uncompressed entry whose size follows its data.
func (s *Service) writeEntry(archive *zip.Writer, name string, content io.Reader) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: s.Clock.Now()})
	if err != nil {
		return fmt.Errorf("create ZIP entry %s: %w", name, err)
	}
	if _, err := io.Copy(entry, content); err != nil {
		return fmt.Errorf("write ZIP entry %s: %w", name, err)
	}
	return nil
}

// convertNilToEmpty makes a list without items encode as [] instead of null.
func convertNilToEmpty[T any](items []T) []T {
	if items == nil {
		return []T{}
	}
	return items
}
