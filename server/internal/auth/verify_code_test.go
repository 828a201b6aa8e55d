package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lontar/server/api"
	"lontar/server/testkit/apitest"
)

func TestFirstSignInCreatesResidentWithoutProfile(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)

	profile := apitest.Decode[api.UserProfile](s.getProfile(s.obtainTokens(emailAddress)))

	require.Equal(t, api.UserProfile{
		UID: profile.UID, Role: api.RoleResident, Identifier: emailAddress,
		Language: api.LanguageID, ProfileComplete: false, CreatedAt: apitest.StartTime,
	}, profile)
}

func TestSpellingsOfOnePhoneNumberShareOneAccount(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	expectedUID := apitest.Decode[api.UserProfile](s.getProfile(s.obtainTokens(phoneNumber))).UID

	s.requestCode("0812-3456-7890").RequireStatus(http.StatusOK)
	tokens := apitest.Decode[api.TokenPair](s.verifyCode("62812 3456 7890", s.CodeSender.GetLatestCode(phoneNumber)))

	require.Equal(t, expectedUID, apitest.Decode[api.UserProfile](s.getProfile(tokens)).UID)
}

func TestStaffMemberSignsInWithOwnRole(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)

	tokens := s.obtainTokens(s.NewUser(api.RoleOfficer).Identifier)

	require.Equal(t, api.RoleOfficer, apitest.Decode[api.UserProfile](s.getProfile(tokens)).Role)
}

func TestLanguageOfSignInIsKeptByLaterSignInWithoutOne(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	verification := api.CodeVerification{Identifier: emailAddress, Code: s.receiveCode(emailAddress), Language: new(api.LanguageEn)}
	s.NewAnonymousClient().Post("/auth/verify", verification).RequireStatus(http.StatusOK)

	tokens := s.obtainTokens(emailAddress)

	require.Equal(t, api.LanguageEn, apitest.Decode[api.UserProfile](s.getProfile(tokens)).Language)
}

func TestCodeIsAcceptedWithSeparators(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	code := s.receiveCode(emailAddress)

	s.verifyCode(emailAddress, " "+code[:3]+"-"+code[3:]+"\n").RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusBadRequest,
	} {
		s := newSignInServer(t)
		code := s.receiveCode(emailAddress)
		s.Clock.Advance(age)

		s.verifyCode(emailAddress, code).RequireStatus(expectedStatus)
	}
}

func TestCodeOfAnotherIdentifierIsRefused(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)

	response := s.verifyCode(phoneNumber, s.receiveCode(emailAddress))

	response.RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestWrongCodeResponseDoesNotDependOnAccount(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	deactivatedOfficer := s.NewUser(api.RoleOfficer)
	deactivation := api.StaffPatch{Active: new(false)}
	s.NewUser(api.RoleAdmin).Patch("/staff/"+deactivatedOfficer.Actor.UID.String(), deactivation).RequireStatus(http.StatusOK)
	expectedProblem := s.verifyCode("unknown@example.com", wrongCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCode)

	for _, user := range []*apitest.Client{s.NewResident(), deactivatedOfficer} {
		actualProblem := s.verifyCode(user.Identifier, wrongCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCode)

		expectedProblem.RequestID = actualProblem.RequestID
		require.Equal(t, expectedProblem, actualProblem)
	}
}

func TestEarlierCodeStaysValidAfterResend(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	earlierCode := s.receiveCode(phoneNumber)
	s.Clock.Advance(time.Minute)
	s.receiveCode(phoneNumber)

	s.verifyCode(phoneNumber, earlierCode).RequireStatus(http.StatusOK)
}

func TestSignInInvalidatesUnusedCodes(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	unusedCode := s.receiveCode(phoneNumber)
	s.Clock.Advance(time.Minute)
	s.obtainTokens(phoneNumber)

	s.verifyCode(phoneNumber, unusedCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeIsAcceptedOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	code := s.receiveCode(emailAddress)

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return s.verifyCode(emailAddress, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, apitest.CountStatuses(responses))
}

func TestStoredCodeIsBcryptHashThatNeedsServerKey(t *testing.T) {
	t.Parallel()
	s := newSignInServer(t)
	code := s.receiveCode(emailAddress)

	var codeHash []byte
	require.NoError(t, s.DB.Pool.QueryRow(t.Context(), "SELECT code_hash FROM sign_in_codes").Scan(&codeHash))

	require.ErrorIs(t, bcrypt.CompareHashAndPassword(codeHash, []byte(code)), bcrypt.ErrMismatchedHashAndPassword)
}
