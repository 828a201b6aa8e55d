package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5"

	"lontar/server/api"
	"lontar/server/internal/auth"
	"lontar/server/internal/problem"
)

const maxJSONBodyBytes = 64 << 10

type routeKey struct{ method, pattern string }

// operationPolicy is what openapi.yaml declares for one operation. Its zero value admits no caller.
type operationPolicy struct {
	isPublic    bool
	roles       []api.Role
	hasJSONBody bool
}

type actorContextKey struct{}

func loadOperationPolicies() (map[routeKey]operationPolicy, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	policies := map[routeKey]operationPolicy{}
	for pattern, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			body := operation.RequestBody
			policy := operationPolicy{
				isPublic:    operation.Security != nil && len(*operation.Security) == 0,
				hasJSONBody: body != nil && body.Value.Content["application/json"] != nil,
			}
			roleNames, _ := operation.Extensions["x-roles"].([]any)
			for _, roleName := range roleNames {
				policy.roles = append(policy.roles, api.Role(fmt.Sprint(roleName)))
			}
			policies[routeKey{method, pattern}] = policy
		}
	}
	return policies, nil
}

// enforcePolicies authorizes the caller and limits the body size before the body is read.
func (h *Handlers) enforcePolicies(policies map[routeKey]operationPolicy) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			policy := policies[routeKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]
			if policy.hasJSONBody {
				r.Body = http.MaxBytesReader(w, r.Body, maxJSONBodyBytes)
			}
			if policy.isPublic {
				next.ServeHTTP(w, r)
				return
			}
			actor, err := h.authorizeRequest(r, policy.roles)
			if err != nil {
				h.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorContextKey{}, actor)))
		})
	}
}

func (h *Handlers) authorizeRequest(r *http.Request, roles []api.Role) (auth.Actor, error) {
	accessToken, ok := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
	if !ok {
		return auth.Actor{}, problem.New(api.ErrorCodeUnauthorized, "Authorization header has no bearer token")
	}
	actor, err := h.Auth.Authenticate(r.Context(), accessToken)
	if err != nil {
		return auth.Actor{}, err
	}
	if !slices.Contains(roles, actor.Role) {
		return auth.Actor{}, problem.New(api.ErrorCodeForbidden, "role %s is not one of %v", actor.Role, roles)
	}
	return actor, nil
}

// getActor returns the caller of an operation that is not public.
func getActor(ctx context.Context) auth.Actor {
	return ctx.Value(actorContextKey{}).(auth.Actor)
}
