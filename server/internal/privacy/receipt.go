package privacy

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/robfig/cron/v3"

	"mimosa/server/internal/postgres"
)

// newReceiptJob returns a job that mails the receipt of completed requests, and that does nothing for
// one retry interval after a failure.
func (w *Worker) newReceiptJob(ctx context.Context) cron.FuncJob {
	var retryAt time.Time
	return func() {
		if time.Now().Before(retryAt) {
			return
		}
		err := w.Store.SendDueReceipt(ctx, func(requests []postgres.DeletionRequest) error {
			return w.Mailer.Send(ctx, w.ContactAddress, "Mimosa: deletion request completed", formatReceipt(requests))
		})
		if err != nil && ctx.Err() == nil {
			w.Logger.Error("deletion receipt failed and will be retried", "error", err)
			retryAt = time.Now().Add(w.getRetryInterval())
		}
	}
}

func formatReceipt(requests []postgres.DeletionRequest) string {
	var text strings.Builder
	text.WriteString("The diagnostic reports of each install below were deleted at its request.\n")
	for _, request := range requests {
		fmt.Fprintf(&text, "\nInstall ID: %s\nRequested at: %s\nReports deleted: %d\n",
			request.InstallID, request.RequestedAt.UTC().Format(time.RFC3339), request.DeletedReportCount)
	}
	return text.String()
}
