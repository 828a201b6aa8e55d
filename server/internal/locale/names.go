package locale

import (
	"lontar/server/api"
)

// StateNames has a name for each api.State.
var StateNames = map[api.State]api.LocalizedText{
	api.StateDraft:           NewText("Draf", "Draft"),
	api.StateSubmitted:       NewText("Menunggu Verifikasi", "Submitted"),
	api.StateReturned:        NewText("Perlu Perbaikan", "Returned"),
	api.StateResubmitted:     NewText("Diajukan Ulang", "Resubmitted"),
	api.StateApproved:        NewText("Disetujui", "Approved"),
	api.StateAwaitingPayment: NewText("Menunggu Pembayaran", "Awaiting payment"),
	api.StatePaid:            NewText("Sedang Diproses", "Paid"),
	api.StatePrinted:         NewText("Sudah Dicetak", "Printed"),
	api.StateReadyForPickup:  NewText("Siap Diambil", "Ready for pickup"),
	api.StateDispatched:      NewText("Dalam Pengiriman", "Dispatched"),
	api.StateCollected:       NewText("Sudah Diambil", "Collected"),
	api.StateDelivered:       NewText("Diterima Pemohon", "Delivered"),
	api.StateRejected:        NewText("Ditolak", "Rejected"),
	api.StateCancelled:       NewText("Dibatalkan", "Cancelled"),
}

// ReasonNames has a name for each api.Reason.
var ReasonNames = map[api.Reason]api.LocalizedText{
	api.ReasonNew:       NewText("Baru", "New"),
	api.ReasonAmendment: NewText("Perubahan Data", "Amendment"),
	api.ReasonLost:      NewText("Hilang", "Lost"),
	api.ReasonDamaged:   NewText("Rusak", "Damaged"),
}

// FulfilmentNames has a name for each api.Fulfilment.
var FulfilmentNames = map[api.Fulfilment]api.LocalizedText{
	api.FulfilmentPickup:   NewText("Ambil di Kantor", "Pickup"),
	api.FulfilmentDelivery: NewText("Kirim ke Alamat", "Delivery"),
}

// PaymentStatusNames has a name for each api.PaymentStatus.
var PaymentStatusNames = map[api.PaymentStatus]api.LocalizedText{
	api.PaymentStatusPending:   NewText("Menunggu", "Pending"),
	api.PaymentStatusPaid:      NewText("Lunas", "Paid"),
	api.PaymentStatusFailed:    NewText("Gagal", "Failed"),
	api.PaymentStatusExpired:   NewText("Kedaluwarsa", "Expired"),
	api.PaymentStatusRefundDue: NewText("Perlu Dikembalikan", "Refund due"),
	api.PaymentStatusRefunded:  NewText("Sudah Dikembalikan", "Refunded"),
}

// ProfileFieldNames has a name for each property of api.Applicant.
var ProfileFieldNames = map[string]api.LocalizedText{
	"fullName":    NewText("Nama lengkap", "Full name"),
	"nik":         NewText("Nomor Induk Kependudukan", "National ID number"),
	"kkNumber":    NewText("Nomor Kartu Keluarga", "Family card number"),
	"birthDate":   NewText("Tanggal lahir", "Date of birth"),
	"village":     NewText("Desa atau kelurahan", "Village"),
	"district":    NewText("Kecamatan", "District"),
	"addressLine": NewText("Alamat", "Address"),
	"phone":       NewText("Nomor telepon", "Phone number"),
}
