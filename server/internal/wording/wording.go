// Package wording holds the names of enum values for the documents that the server writes.
package wording

import (
	"lontar/server/api"
	"lontar/server/internal/catalog"
)

// StateNames has a name for each api.State.
var StateNames = map[api.State]api.LocalizedText{
	api.StateDraft:           catalog.NewText("Draf", "Draft"),
	api.StateSubmitted:       catalog.NewText("Menunggu Verifikasi", "Submitted"),
	api.StateReturned:        catalog.NewText("Perlu Perbaikan", "Returned"),
	api.StateResubmitted:     catalog.NewText("Diajukan Ulang", "Resubmitted"),
	api.StateApproved:        catalog.NewText("Disetujui", "Approved"),
	api.StateAwaitingPayment: catalog.NewText("Menunggu Pembayaran", "Awaiting payment"),
	api.StatePaid:            catalog.NewText("Sedang Diproses", "Paid"),
	api.StatePrinted:         catalog.NewText("Sudah Dicetak", "Printed"),
	api.StateReadyForPickup:  catalog.NewText("Siap Diambil", "Ready for pickup"),
	api.StateDispatched:      catalog.NewText("Dalam Pengiriman", "Dispatched"),
	api.StateCollected:       catalog.NewText("Sudah Diambil", "Collected"),
	api.StateDelivered:       catalog.NewText("Diterima Pemohon", "Delivered"),
	api.StateRejected:        catalog.NewText("Ditolak", "Rejected"),
	api.StateCancelled:       catalog.NewText("Dibatalkan", "Cancelled"),
}

// ReasonNames has a name for each api.Reason.
var ReasonNames = map[api.Reason]api.LocalizedText{
	api.ReasonNew:       catalog.NewText("Baru", "New"),
	api.ReasonAmendment: catalog.NewText("Perubahan Data", "Amendment"),
	api.ReasonLost:      catalog.NewText("Hilang", "Lost"),
	api.ReasonDamaged:   catalog.NewText("Rusak", "Damaged"),
}

// FulfilmentNames has a name for each api.Fulfilment.
var FulfilmentNames = map[api.Fulfilment]api.LocalizedText{
	api.FulfilmentPickup:   catalog.NewText("Ambil di Kantor", "Pickup"),
	api.FulfilmentDelivery: catalog.NewText("Kirim ke Alamat", "Delivery"),
}

// PaymentStatusNames has a name for each api.PaymentStatus.
var PaymentStatusNames = map[api.PaymentStatus]api.LocalizedText{
	api.PaymentStatusPending:   catalog.NewText("Menunggu", "Pending"),
	api.PaymentStatusPaid:      catalog.NewText("Lunas", "Paid"),
	api.PaymentStatusFailed:    catalog.NewText("Gagal", "Failed"),
	api.PaymentStatusExpired:   catalog.NewText("Kedaluwarsa", "Expired"),
	api.PaymentStatusRefundDue: catalog.NewText("Perlu Dikembalikan", "Refund due"),
	api.PaymentStatusRefunded:  catalog.NewText("Sudah Dikembalikan", "Refunded"),
}

// ProfileFieldNames has a name for each property of api.Applicant.
var ProfileFieldNames = map[string]api.LocalizedText{
	"fullName":    catalog.NewText("Nama lengkap", "Full name"),
	"nik":         catalog.NewText("Nomor Induk Kependudukan", "National ID number"),
	"kkNumber":    catalog.NewText("Nomor Kartu Keluarga", "Family card number"),
	"birthDate":   catalog.NewText("Tanggal lahir", "Date of birth"),
	"village":     catalog.NewText("Desa atau kelurahan", "Village"),
	"district":    catalog.NewText("Kecamatan", "District"),
	"addressLine": catalog.NewText("Alamat", "Address"),
	"phone":       catalog.NewText("Nomor telepon", "Phone number"),
}
