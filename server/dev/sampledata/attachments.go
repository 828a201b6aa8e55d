package sampledata

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"net/url"
	"runtime"

	"golang.org/x/sync/errgroup"

	"lontar/server/api"
	"lontar/server/internal/attachment"
	"lontar/server/internal/catalog"
)

// renderAttachments runs in parallel, because drawing takes most of the load time.
func renderAttachments(runs []*scenarioRun) error {
	var group errgroup.Group
	group.SetLimit(runtime.NumCPU())
	for _, run := range runs {
		group.Go(run.renderEveryKind)
	}
	return group.Wait()
}

func (r *scenarioRun) renderEveryKind() (err error) {
	r.contentsByKind = map[string][]byte{}
	definitions := catalog.ListAttachments(r.documentType)
	for _, definition := range catalog.SelectAttachments(definitions, r.reason) {
		if r.contentsByKind[definition.Kind], err = r.renderKind(definition.Kind); err != nil {
			return fmt.Errorf("render %s of %s: %w", definition.Kind, r.resident.fullName, err)
		}
	}
	return nil
}

func (r *scenarioRun) renderKind(kind string) ([]byte, error) {
	switch kind {
	case "applicantPhoto":
		return r.describeFamilyCard().RenderSelfie()
	case "childPhoto":
		return r.describeChildCard().Portrait.RenderPhoto()
	case "birthNotice", "deathNotice", "proofOfChange":
		return r.describeAttachment(kind).RenderPDF()
	default:
		return r.describeAttachment(kind).RenderPhoto()
	}
}

func (r *scenarioRun) getLastRequiredAttachment() api.AttachmentDef {
	definitions := catalog.SelectAttachments(r.documentType.RequiredAttachments, r.reason)
	return definitions[len(definitions)-1]
}

func (r *scenarioRun) uploadAttachment(ctx context.Context, kind string, content []byte) error {
	input := api.AttachmentInput{Kind: kind, Mime: http.DetectContentType(content), SizeBytes: len(content)}
	upload, err := r.Attachments.CreateAttachment(ctx, r.resident.actor, r.applicationID, input)
	if err != nil {
		return err
	}
	uploadURL, err := url.Parse(upload.UploadURL)
	if err != nil {
		return err
	}
	request := attachment.SignedRequest{AttachmentID: upload.ID, Expires: upload.ExpiresAt.Unix(), Signature: uploadURL.Query().Get("signature")}
	_, err = r.Attachments.UploadAttachment(ctx, request, bytes.NewReader(content))
	return err
}
