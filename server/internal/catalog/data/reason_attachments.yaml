# Appended to the required attachments of every default document type.
- kind: policeReport
  label: { id: Surat kehilangan dari kepolisian, en: Police loss report }
  hint:
    id: Dapat diminta di kantor polisi. Cap dan tanggalnya harus terlihat.
    en: Ask for one at a police station. Its stamp and date must be visible.
  reasons: [lost]
- kind: damagedDocument
  label: { id: Dokumen yang rusak, en: Damaged document }
  hint:
    id: Foto semua bagian yang tersisa, meskipun tidak terbaca.
    en: Photograph all that is left of it, even if it is unreadable.
  reasons: [damaged]
- kind: oldDocument
  label: { id: Dokumen lama, en: Old document }
  hint:
    id: Dokumen yang datanya akan diubah.
    en: The document with the detail that you want to change.
  reasons: [amendment]
- kind: proofOfChange
  label: { id: Bukti perubahan, en: Proof of the change }
  hint:
    id: Misalnya buku nikah, ijazah, akta, atau penetapan pengadilan.
    en: For example a marriage book, diploma, certificate or court order.
  reasons: [amendment]
