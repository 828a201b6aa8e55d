code: KIA
name: { id: Kartu Identitas Anak (KIA), en: Children’s identity card (KIA) }
instructions:
  id: Untuk anak di bawah 17 tahun yang belum kawin. Orang tua atau wali mengajukan dan memberikan persetujuan atas nama anak. Isi data sesuai akta kelahiran.
  en: For unmarried children under 17. A parent or guardian applies and gives consent for the child. Write the details as they are on the birth certificate.
serviceDays: 2
requiredAttachments:
  - kind: birthCertificate
    label: { id: Akta kelahiran, en: Birth certificate }
    hint:
      id: Nama anak dan nomor akta harus terbaca.
      en: The child’s name and the certificate number must be readable.
  - kind: familyCard
    label: { id: Kartu Keluarga, en: Family card }
    hint:
      id: Kartu terbaru yang memuat nama anak, satu lembar utuh.
      en: The latest card that lists the child, with the whole page in view.
  - kind: parentIdentityCard
    label: { id: KTP-el orang tua, en: Parent’s identity card }
    hint:
      id: Sisi depan KTP-el ayah, ibu, atau wali.
      en: The front of the father’s, mother’s or guardian’s card.
optionalAttachments:
  - kind: childPhoto
    label: { id: Pasfoto anak, en: Child’s photo }
    hint:
      id: Diperlukan mulai usia 5 tahun. Latar polos, menghadap ke depan.
      en: Needed from age 5. Plain background, facing forward.
formFields:
  - key: childName
    label: { id: Nama anak, en: Child’s name }
    type: text
    required: true
  - key: birthCertificateNumber
    label: { id: Nomor akta kelahiran, en: Birth certificate number }
    type: text
    required: true
  - key: childBirthDate
    label: { id: Tanggal lahir anak, en: Child’s date of birth }
    type: date
    required: true
  - key: amendedField
    label: { id: Data yang diubah, en: Detail to change }
    type: select
    required: true
    reasons: [amendment]
    options:
      - value: fullName
        label: { id: Nama, en: Name }
      - value: birthPlace
        label: { id: Tempat lahir, en: Place of birth }
      - value: birthDate
        label: { id: Tanggal lahir, en: Date of birth }
      - value: address
        label: { id: Alamat, en: Address }
      - value: other
        label: { id: Data lainnya, en: Another detail }
