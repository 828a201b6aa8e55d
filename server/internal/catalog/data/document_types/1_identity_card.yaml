code: KTP
name: { id: KTP Elektronik (KTP-el), en: Identity card (KTP) }
instructions:
  id: Untuk penduduk berusia 17 tahun ke atas, atau yang sudah atau pernah kawin. Untuk KTP-el pertama, Anda perlu datang sekali ke kantor untuk perekaman foto, sidik jari, dan iris mata.
  en: For residents aged 17 or over, or who are or have been married. For a first card, visit the office once to record your photo, fingerprints and iris scan.
serviceDays: 3
requiredAttachments:
  - kind: familyCard
    label: { id: Kartu Keluarga, en: Family card }
    hint:
      id: Kartu terbaru yang memuat nama Anda, satu lembar utuh.
      en: The latest card that lists you, with the whole page in view.
  - kind: applicantPhoto
    label:
      id: Swafoto dengan Kartu Keluarga
      en: Selfie with the family card
    hint:
      id: Wajah dan tulisan pada kartu harus terlihat jelas.
      en: Your face and the text on the card must both be clear.
formFields:
  - key: birthPlace
    label: { id: Tempat lahir, en: Place of birth }
    type: text
    required: true
  - key: maritalStatus
    label: { id: Status perkawinan, en: Marital status }
    type: select
    required: true
    options:
      - value: single
        label: { id: Belum kawin, en: Single }
      - value: married
        label: { id: Kawin, en: Married }
      - value: divorced
        label: { id: Cerai hidup, en: Divorced }
      - value: widowed
        label: { id: Cerai mati, en: Widowed }
  - key: occupation
    label: { id: Pekerjaan, en: Occupation }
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
      - value: birthPlace
        label: { id: Tempat lahir, en: Place of birth }
      - value: birthDate
        label: { id: Tanggal lahir, en: Date of birth }
      - value: address
        label: { id: Alamat, en: Address }
      - value: maritalStatus
        label: { id: Status perkawinan, en: Marital status }
      - value: occupation
        label: { id: Pekerjaan, en: Occupation }
      - value: religion
        label: { id: Agama, en: Religion }
      - value: other
        label: { id: Data lainnya, en: Another detail }
