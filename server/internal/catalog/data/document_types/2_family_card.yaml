code: KK
name: { id: Kartu Keluarga (KK), en: Family card (KK) }
instructions:
  id: Ajukan kartu baru saat Anda membentuk keluarga baru. Untuk menambah atau mengurangi anggota keluarga, atau memperbaiki datanya, pilih Perubahan Data.
  en: Apply for a new card when you start a new household. To add or remove a family member, or to correct their details, choose Amendment.
serviceDays: 3
requiredAttachments:
  - kind: identityCard
    label: { id: KTP-el, en: Identity card }
    hint:
      id: Sisi depan KTP-el kepala keluarga, tanpa pantulan cahaya.
      en: The front of the head of family’s card, without glare.
  - kind: marriageCertificate
    label:
      id: Buku nikah atau akta perkawinan
      en: Marriage book or certificate
    hint:
      id: Halaman yang memuat nama suami, nama istri, dan tanggal perkawinan.
      en: The page with both spouses’ names and the date of marriage.
    reasons: [new]
formFields:
  - key: headOfFamily
    label: { id: Nama kepala keluarga, en: Head of family }
    type: text
    required: true
  - key: memberName
    label: { id: Nama anggota keluarga, en: Family member’s name }
    type: text
    required: true
    reasons: [amendment]
  - key: amendedField
    label: { id: Data yang diubah, en: Detail to change }
    type: select
    required: true
    reasons: [amendment]
    options:
      - value: addMember
        label: { id: Penambahan anggota, en: Add a member }
      - value: removeMember
        label: { id: Pengurangan anggota, en: Remove a member }
      - value: fullName
        label: { id: Nama, en: Name }
      - value: birthDate
        label: { id: Tanggal lahir, en: Date of birth }
      - value: address
        label: { id: Alamat, en: Address }
      - value: maritalStatus
        label: { id: Status perkawinan, en: Marital status }
      - value: education
        label: { id: Pendidikan, en: Education }
      - value: occupation
        label: { id: Pekerjaan, en: Occupation }
      - value: religion
        label: { id: Agama, en: Religion }
      - value: other
        label: { id: Data lainnya, en: Another detail }
