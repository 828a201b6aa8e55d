package sampledata

import "time"

type sex string

const (
	female sex = "female"
	male   sex = "male"
)

type person struct {
	// login is the part of the email address before @example.test.
	login         string
	fullName      string
	sex           sex
	birthDate     time.Time
	district      string
	village       string
	occupation    string
	spouseName    string
	childName     string
	childAgeYears int
}

// underageLogin has no fixed birth date, because he must be 16 whenever the data is loaded.
const underageLogin = "dimas"

var people = []person{
	{"resident", "Siti Rahma", female, newDate(1990, 3, 12), "Depok", "Caturtunggal", "Guru", "Arif Pratama", "Bima Pratama", 6},
	{underageLogin, "Dimas Aditya", male, time.Time{}, "Depok", "Maguwoharjo", "Pelajar", "", "", 0},
	{"wulan", "Wulan Sari", female, newDate(1994, 7, 23), "Mlati", "Sinduadi", "Perawat", "Teguh Wibowo", "Raka Wibowo", 3},
	{"agus", "Agus Ma’ruf", male, newDate(1985, 11, 2), "Godean", "Sidoarum", "Pedagang", "Lilis Suryani", "Fajar Ma’ruf", 9},
	{"nuraini", "Nur'aini Putri", female, newDate(1997, 1, 30), "Ngaglik", "Sariharjo", "Apoteker", "Rizal Fahmi", "Zaki Fahmi", 0},
	{"sukirman", "Sukirman", male, newDate(1958, 4, 12), "Turi", "Donokerto", "Petani", "Ngatinem", "", 0},
	{"hendra", "Hendra Wijaya", male, newDate(1988, 9, 17), "Gamping", "Nogotirto", "Sopir", "Mega Puspita", "Kevin Wijaya", 7},
	// A second account with the same NIK, for the duplicate check.
	{"hendra2", "Hendra Wijaya", male, newDate(1988, 9, 17), "Gamping", "Nogotirto", "Sopir", "Mega Puspita", "Kevin Wijaya", 7},
	{"maria", "Maria Goretti Kusumaningrum", female, newDate(1982, 12, 8), "Pakem", "Hargobinangun", "Dosen", "Yohanes Prasetyo", "Gabriel Prasetyo", 12},
	{"joko", "Joko Susilo", male, newDate(1976, 6, 21), "Sleman", "Tridadi", "Tukang kayu", "Endang Lestari", "Bagas Susilo", 17},
	{"dewi", "Dewi Anggraini", female, newDate(1999, 5, 5), "Kalasan", "Purwomartani", "Karyawan swasta", "Yoga Permana", "Arka Permana", 0},
	{"made", "I Made Suardana", male, newDate(1991, 10, 14), "Depok", "Condongcatur", "Arsitek", "Ni Luh Ayu Sekar", "I Putu Dharma", 4},
	{"fitri", "Fitri Handayani", female, newDate(1993, 2, 19), "Berbah", "Kalitirto", "Penjahit", "Eko Purnomo", "Naufal Purnomo", 5},
	{"bambang", "Bambang Hermanto", male, newDate(1969, 8, 27), "Tempel", "Margorejo", "Pensiunan", "Sri Mulyati", "", 0},
	{"ayu", "Ayu Kartika", female, newDate(2003, 4, 9), "Ngemplak", "Wedomartani", "Mahasiswa", "", "", 0},
	{"rudi", "Rudi Simanjuntak", male, newDate(1987, 3, 3), "Mlati", "Sendangadi", "Montir", "Tiur Hutabarat", "Daniel Simanjuntak", 8},
	{"indah", "Indah Permatasari", female, newDate(1996, 11, 25), "Prambanan", "Bokoharjo", "Bidan", "Galih Nugroho", "Elang Nugroho", 0},
	{"slamet", "Slamet Riyadi", male, newDate(1972, 1, 15), "Seyegan", "Margodadi", "Peternak", "Tuminah", "Wahyu Riyadi", 15},
	{"laras", "Larasati", female, newDate(2000, 9, 1), "Moyudan", "Sumberagung", "Desainer", "Bayu Saputra", "", 0},
	{"taufik", "Taufik Kurniawan", male, newDate(1995, 12, 18), "Minggir", "Sendangrejo", "Wiraswasta", "Annisa Zahra", "Hanif Kurniawan", 0},
	{"yuni", "Yuni Astuti", female, newDate(1980, 6, 6), "Cangkringan", "Wukirsari", "Pedagang", "Heru Setiawan", "Dito Setiawan", 11},
	{"andi", "Andi Firmansyah", male, newDate(2001, 7, 29), "Gamping", "Ambarketawang", "Kurir", "", "", 0},
}

func newDate(year int, month time.Month, day int) time.Time {
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
