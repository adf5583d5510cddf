package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"pitkaki/server/internal/account"
	"pitkaki/server/internal/contract"
	"pitkaki/server/internal/model"
)

const actorKey = "actor"

// authenticate requires a session for every operation that the contract does not mark public.
func authenticate(apiContract *contract.Contract, accounts *account.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		if getOperation(apiContract, c).IsPublic() {
			return
		}
		actor, err := accounts.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
		if err != nil {
			writeError(c, err)
			return
		}
		c.Set(actorKey, actor)
	}
}

func getOperation(apiContract *contract.Contract, c *gin.Context) contract.Operation {
	return apiContract.Operations[c.Request.Method+" "+c.FullPath()]
}

// getActor returns the signed-in user. It panics in a public operation.
func getActor(ctx context.Context) model.Actor { return ctx.Value(actorKey).(model.Actor) }

func getClientAddress(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
