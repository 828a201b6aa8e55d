package notification

import "lontar/server/api"

// stateTemplate is the text for one state. Its two parts are ASCII and together fit one SMS.
type stateTemplate struct {
	headline    string
	instruction string
}

type languageTemplates struct {
	states              map[api.State]stateTemplate
	documentLine        string
	openingHoursHeading string
	footer              string
}

var templatesByLanguage = map[api.Language]languageTemplates{
	api.LanguageID: {
		states: map[api.State]stateTemplate{
			api.StateReturned: {
				headline:    "Permohonan {reference} perlu diperbaiki",
				instruction: "Buka aplikasi Lontar untuk membaca catatan petugas, lalu ajukan ulang.",
			},
			api.StateAwaitingPayment: {
				headline:    "Permohonan {reference} menunggu pembayaran",
				instruction: "Bayar {fee} hanya di aplikasi Lontar. Petugas tidak pernah meminta transfer atau uang tunai.",
			},
			api.StatePaid: {
				headline:    "Dokumen {reference} siap dicetak",
				instruction: "Buka aplikasi Lontar, lalu pilih ambil di kantor atau kirim ke alamat.",
			},
			api.StateReadyForPickup: {
				headline:    "Dokumen {reference} siap diambil",
				instruction: "Bawa identitas Anda ke kantor dan tunjukkan kode pengambilan di aplikasi Lontar.",
			},
			api.StateDispatched: {
				headline:    "Dokumen {reference} sedang dikirim",
				instruction: "Buka aplikasi Lontar untuk melihat kurir dan nomor resi.",
			},
			api.StateRejected: {
				headline:    "Permohonan {reference} ditolak",
				instruction: "Buka aplikasi Lontar untuk membaca alasannya. Anda dapat mengajukan permohonan baru.",
			},
		},
		documentLine:        "Jenis dokumen: {typeName}",
		openingHoursHeading: "Jam pelayanan:",
		footer:              "Email ini dikirim otomatis oleh Lontar. Mohon tidak membalas.",
	},
	api.LanguageEn: {
		states: map[api.State]stateTemplate{
			api.StateReturned: {
				headline:    "Application {reference} needs a correction",
				instruction: "Open the Lontar app to read the officer's note, then resubmit.",
			},
			api.StateAwaitingPayment: {
				headline:    "Application {reference} is awaiting payment",
				instruction: "Pay {fee} only in the Lontar app. Officers never ask for a transfer or cash.",
			},
			api.StatePaid: {
				headline:    "Document {reference} is ready to print",
				instruction: "Open the Lontar app and choose pickup or delivery.",
			},
			api.StateReadyForPickup: {
				headline:    "Document {reference} is ready for pickup",
				instruction: "Bring your ID to the office and show the pickup code in the Lontar app.",
			},
			api.StateDispatched: {
				headline:    "Document {reference} is on its way",
				instruction: "Open the Lontar app to see the courier and the tracking number.",
			},
			api.StateRejected: {
				headline:    "Application {reference} was rejected",
				instruction: "Open the Lontar app to read the reason. You can apply again.",
			},
		},
		documentLine:        "Document type: {typeName}",
		openingHoursHeading: "Opening hours:",
		footer:              "Lontar sent this email automatically. Please do not reply.",
	},
}
