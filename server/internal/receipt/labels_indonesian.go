package receipt

import "lontar/server/api"

var indonesianLabels = labels{
	title:       "Tanda bukti",
	titleAccent: "permohonan",

	progressHeading: "Tahapan",
	steps:           [...]string{"Pengajuan", "Verifikasi", "Pembayaran", "Pencetakan", "Penyerahan"},

	pickupHeading:     "Kode pengambilan",
	pickupInstruction: "Tunjukkan kode ini dan identitas Anda di loket.\nKode hanya berlaku sekali, jadi simpan dengan aman.",

	applicationHeading: "Permohonan",
	applicantName:      "Nama pemohon",
	nik:                "NIK",
	villageAndDistrict: "Desa/kelurahan, kecamatan",
	documentType:       "Jenis dokumen",
	reason:             "Alasan",
	submittedAt:        "Diajukan pada",
	childName:          "Nama anak",
	attachments:        "Lampiran yang diterima",

	deliveryHeading: "Pengiriman",
	recipient:       "Penerima",
	address:         "Alamat",
	courier:         "Kurir",
	trackingNumber:  "Nomor resi",

	paymentHeading: "Pembayaran",
	fee:            "Biaya administrasi",
	free:           "Gratis",
	feeUnconfirmed: feeLabel{"Belum ditetapkan", "Petugas menetapkan biaya saat permohonan disetujui."},
	feeUnpaid:      feeLabel{"Belum dibayar", "Bayar hanya di aplikasi Lontar, bukan kepada petugas."},
	feePaid:        feeLabel{"Lunas", "Dibayar melalui aplikasi Lontar."},
	feeZero:        feeLabel{"Tanpa biaya", "Dokumen ini tidak dipungut biaya."},
	feeVoid:        feeLabel{"Tidak ada tagihan", "Permohonan ini tidak dilanjutkan."},
	paymentStatuses: map[api.PaymentStatus]string{
		api.PaymentStatusPending:   "Pembayaran belum selesai",
		api.PaymentStatusPaid:      "Pembayaran diterima",
		api.PaymentStatusRefundDue: "Dana akan dikembalikan",
		api.PaymentStatusRefunded:  "Dana sudah dikembalikan",
	},
	paymentDetailsFormat: "%s · No. transaksi %s",
	refundedAtFormat:     "Dikembalikan pada %s",

	officeHeading: "Kantor pelayanan",
	openingHours:  "Jam pelayanan",
	contact:       "Kontak",

	disclaimer:      "Tanda bukti ini bukan pengganti dokumen kependudukan.",
	createdAtFormat: "Dibuat oleh Lontar pada %s.",
	pageFormat:      "Halaman %d dari %d",
}
