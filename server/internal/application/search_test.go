package application_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func searchApplications(officer *apitest.Client, term string) api.SearchPage {
	return apitest.Decode[api.SearchPage](officer.Post("/queue/search", api.SearchInput{Term: term}))
}

// requireOnlyMatch requires that each term finds expected and nothing else.
func requireOnlyMatch(t *testing.T, expected *apitest.Application, terms ...string) {
	t.Helper()
	for _, term := range terms {
		items := searchApplications(expected.Officer, term).Items
		require.Len(t, items, 1, "term %q", term)
		require.Equal(t, expected.ID, items[0].ID, "term %q", term)
	}
}

func TestSearchByReferenceIgnoresCaseSeparatorsAndPadding(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)
	application := server.NewApplicationInState(api.StateCollected)

	requireOnlyMatch(t, application, "KTP-27-00002", " ktp-27-00002 ", "Ktp 27 00002", "ktp2700002", "KTP–27–2")
}

func TestSearchFindsNIKWithSeparators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)
	application := server.NewApplicationInState(api.StateSubmitted, withNIK(server, "3471015708900001"))

	requireOnlyMatch(t, application, "3471015708900001", "3471 0157 0890 0001", "34.71.01.570890-0001")
}

func TestSearchByPartOfNameIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted)
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "R.A. Désy Kartika, S.Pd."))

	requireOnlyMatch(t, application, "KARTI", "desy  kartika ", "Désy", "r.a. desy", "kartika s.pd")
}

func TestSearchFindsNameWithoutItsMiddlePart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Lestari"))
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Ayu Santoso"))

	requireOnlyMatch(t, application, "Dewi Santoso")
}

func TestSearchForFullNameOmitsNameWithSameWordPrefixes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Ayu Sanjaya"))
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Ayu Santoso"))

	requireOnlyMatch(t, application, "Dewi Ayu Santoso")
}

func TestSearchForThreeWordsMatchesPartsOfWords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Ratnadewi Rahayu Purnamasari"))

	requireOnlyMatch(t, application, "dewi ayu sari")
}

func TestSearchMatchesInitialAtStartOfNextWord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Lestari"))
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Santoso"))

	requireOnlyMatch(t, application, "Dewi S.")
}

func TestSearchForTwoLettersFindsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Dewi Santoso"))

	require.Empty(t, searchApplications(application.Officer, "ew.").Items)
}

func TestEitherApostropheFindsBothSpellings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	straight := newLaterApplication(server, api.StateSubmitted, withFullName(server, "Nur'aini Contoh"))
	curly := newLaterApplication(server, api.StateSubmitted, withFullName(server, "Nur’aini Contoh"))

	for _, term := range []string{"Nur'aini", "Nur’aini", "nuraini"} {
		requireQueueItems(t, searchApplications(curly.Officer, term).Items, curly, straight)
	}
}

func TestSearchTreatsLikeWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateSubmitted, withFullName(server, "Siti Aminah"))
	application := server.NewApplicationInState(api.StateSubmitted, withFullName(server, `Si_i A%h\`))

	requireOnlyMatch(t, application, "si_i", "a%h", `%h\`)
}

func TestSearchForPunctuationFindsNothing(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateSubmitted)

	require.Empty(t, searchApplications(application.Officer, "'.,\x00").Items)
}

func TestSearchOmitsDrafts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	draft := server.NewApplicationInState(api.StateDraft, withFullName(server, "Wulan Sari"))

	require.Empty(t, searchApplications(draft.Officer, "Wulan").Items)
}

func TestReferenceFindsApplicationOfDeletedAccount(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateCollected)
	application.Resident.Delete("/me").RequireStatus(http.StatusNoContent)

	requireOnlyMatch(t, application, *application.Reference)
}

func TestSearchPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	officer := server.NewUser(api.RoleOfficer)
	var applications []*apitest.Application
	for range 21 {
		applications = append(applications, newLaterApplication(server, api.StateSubmitted, withFullName(server, "Wulan Sari")))
	}
	slices.Reverse(applications)

	firstPage := searchApplications(officer, "Wulan")
	secondPage := apitest.Decode[api.SearchPage](officer.Post("/queue/search", api.SearchInput{Term: "Wulan", Cursor: firstPage.NextCursor}))

	requireQueueItems(t, firstPage.Items, applications[:20]...)
	requireQueueItems(t, secondPage.Items, applications[20])
}

// insertLaterNames inserts more names than the search of recent names reads, just after application.
func insertLaterNames(t *testing.T, server *apitest.Server, application *apitest.Application) {
	t.Helper()
	const nameCount = 3001
	_, err := server.DB.Pool.Exec(t.Context(), `
		WITH later AS (
			INSERT INTO applications (id, uid, type_id, reason, state, created_at, updated_at, submitted_at)
			SELECT gen_random_uuid(), uid, type_id, reason, state, created_at, updated_at, submitted_at + interval '1 millisecond'
			FROM applications, generate_series(1, $1) WHERE id = $2
			RETURNING id, submitted_at
		)
		INSERT INTO applicant_names SELECT id, submitted_at, 'budi santoso' FROM later`, nameCount, application.ID)
	require.NoError(t, err)
}

func TestSearchFindsNameBeyondTheRecentOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	application := server.NewApplicationInState(api.StateRejected, withFullName(server, "Wulan Sari"))
	insertLaterNames(t, server, application)

	requireOnlyMatch(t, application, "Wulan")
}

func TestSearchPagesFromRecentNamesToOlderOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	oldest := server.NewApplicationInState(api.StateRejected, withFullName(server, "Wulan Sari"))
	insertLaterNames(t, server, oldest)
	var recent []*apitest.Application
	for range 21 {
		recent = append(recent, newLaterApplication(server, api.StateSubmitted, withFullName(server, "Wulan Sari")))
	}
	officer := server.NewUser(api.RoleOfficer)
	firstPage := searchApplications(officer, "Wulan")

	secondPage := apitest.Decode[api.SearchPage](officer.Post("/queue/search", api.SearchInput{Term: "Wulan", Cursor: firstPage.NextCursor}))

	requireQueueItems(t, secondPage.Items, recent[0], oldest)
}
