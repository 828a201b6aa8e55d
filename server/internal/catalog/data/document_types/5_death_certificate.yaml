code: OTHER
name: { id: Akta Kematian, en: Death certificate }
instructions:
  id: Kami turut berduka cita. Anggota keluarga dapat mengajukan akta ini. Isi data sesuai surat keterangan kematian.
  en: We are sorry for your loss. A family member can apply for this certificate. Write the details as they are on the death notice.
serviceDays: 2
requiredAttachments:
  - kind: familyCard
    label: { id: Kartu Keluarga, en: Family card }
    hint:
      id: Kartu yang memuat nama orang yang meninggal, satu lembar utuh.
      en: The card that lists the person who died, with the whole page in view.
  - kind: deathNotice
    label: { id: Surat keterangan kematian, en: Death notice }
    hint:
      id: Dari dokter, rumah sakit, atau kepala desa.
      en: From the doctor, hospital or village head.
    reasons: [new]
formFields:
  - key: deceasedName
    label: { id: Nama orang yang meninggal, en: Name of the person who died }
    type: text
    required: true
  - key: deathDate
    label: { id: Tanggal kematian, en: Date of death }
    type: date
    required: true
  - key: deathPlace
    label: { id: Tempat kematian, en: Place of death }
    type: text
    required: true
  - key: amendedField
    label: { id: Data yang diubah, en: Detail to change }
    type: select
    required: true
    reasons: [amendment]
    options:
      - value: fullName
        label: { id: Nama, en: Name }
      - value: deathDate
        label: { id: Tanggal kematian, en: Date of death }
      - value: deathPlace
        label: { id: Tempat kematian, en: Place of death }
      - value: other
        label: { id: Data lainnya, en: Another detail }
