code: OTHER
name: { id: Akta Kelahiran, en: Birth certificate }
instructions:
  id: Catatkan kelahiran sesegera mungkin. Periksa ejaan setiap nama, karena semua dokumen anak selanjutnya mengikuti akta ini.
  en: Register a birth as soon as you can. Check the spelling of every name, because all of the child’s later documents follow this certificate.
serviceDays: 2
requiredAttachments:
  - kind: familyCard
    label: { id: Kartu Keluarga, en: Family card }
    hint:
      id: Kartu keluarga tempat anak didaftarkan, satu lembar utuh.
      en: The card of the child’s household, with the whole page in view.
  - kind: birthNotice
    label: { id: Surat keterangan kelahiran, en: Birth notice }
    hint:
      id: Dari rumah sakit, puskesmas, bidan, atau kepala desa.
      en: From the hospital, health centre, midwife or village head.
    reasons: [new]
optionalAttachments:
  - kind: marriageCertificate
    label:
      id: Buku nikah atau akta perkawinan
      en: Marriage book or certificate
    hint:
      id: Milik orang tua, jika ada. Halaman yang memuat nama keduanya.
      en: The parents’, if they have one. Show the page with both names.
formFields:
  - key: childName
    label: { id: Nama anak, en: Child’s name }
    type: text
    required: true
  - key: childSex
    label: { id: Jenis kelamin, en: Sex }
    type: select
    required: true
    options:
      - value: male
        label: { id: Laki-laki, en: Male }
      - value: female
        label: { id: Perempuan, en: Female }
  - key: birthPlace
    label: { id: Tempat lahir, en: Place of birth }
    type: text
    required: true
  - key: childBirthDate
    label: { id: Tanggal lahir anak, en: Child’s date of birth }
    type: date
    required: true
  - key: motherName
    label: { id: Nama ibu, en: Mother’s name }
    type: text
    required: true
  - key: fatherName
    label: { id: Nama ayah, en: Father’s name }
    type: text
    required: false
  - key: amendedField
    label: { id: Data yang diubah, en: Detail to change }
    type: select
    required: true
    reasons: [amendment]
    options:
      - value: fullName
        label: { id: Nama anak, en: Child’s name }
      - value: birthPlace
        label: { id: Tempat lahir, en: Place of birth }
      - value: birthDate
        label: { id: Tanggal lahir, en: Date of birth }
      - value: motherName
        label: { id: Nama ibu, en: Mother’s name }
      - value: fatherName
        label: { id: Nama ayah, en: Father’s name }
      - value: other
        label: { id: Data lainnya, en: Another detail }
