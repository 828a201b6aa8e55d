code: OTHER
name: { id: Surat Keterangan Pindah, en: Moving letter }
instructions:
  id: Untuk pindah ke luar kabupaten. Tulis alamat tujuan lengkap dengan desa, kecamatan, dan kabupaten atau kota. Serahkan surat ini ke dinas kependudukan di daerah tujuan.
  en: For a move out of the regency. Give the full destination, with its village, district and regency or city. Hand this letter to the civil registration office there.
serviceDays: 2
requiredAttachments:
  - kind: familyCard
    label: { id: Kartu Keluarga, en: Family card }
    hint:
      id: Kartu yang memuat semua orang yang pindah, satu lembar utuh.
      en: The card that lists everyone who is moving, with the whole page in view.
formFields:
  - key: destinationAddress
    label: { id: Alamat tujuan, en: Destination address }
    type: text
    required: true
  - key: movingReason
    label: { id: Alasan pindah, en: Reason for moving }
    type: select
    required: true
    options:
      - value: work
        label: { id: Pekerjaan, en: Work }
      - value: education
        label: { id: Pendidikan, en: Education }
      - value: family
        label: { id: Keluarga, en: Family }
      - value: housing
        label: { id: Perumahan, en: Housing }
      - value: health
        label: { id: Kesehatan, en: Health }
      - value: other
        label: { id: Alasan lainnya, en: Another reason }
  - key: movingPersonCount
    label: { id: Jumlah orang yang pindah, en: Number of people moving }
    type: number
    required: true
  - key: amendedField
    label: { id: Data yang diubah, en: Detail to change }
    type: select
    required: true
    reasons: [amendment]
    options:
      - value: fullName
        label: { id: Nama, en: Name }
      - value: address
        label: { id: Alamat tujuan, en: Destination address }
      - value: movingPersons
        label: { id: Orang yang ikut pindah, en: People moving }
      - value: other
        label: { id: Data lainnya, en: Another detail }
