package main

import (
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"pitkaki/server/internal/account"
	"pitkaki/server/internal/app"
)

// mountDevRoutes adds the routes that test suites use to read the stand-ins and act as the operator.
func mountDevRoutes(instance *app.App, fakes standIns) {
	routes := instance.Router.Group("/dev", requireLoopback)

	routes.GET("/sign-in-codes", func(c *gin.Context) {
		contact, err := account.ParseContact(c.Query("contact"))
		if err != nil || fakes.codes.GetCode(contact.Value) == "" {
			c.Status(http.StatusNotFound)
			return
		}
		c.JSON(http.StatusOK, gin.H{"code": fakes.codes.GetCode(contact.Value)})
	})

	routes.GET("/pushes", func(c *gin.Context) {
		c.JSON(http.StatusOK, gin.H{"items": fakes.pushes.ListPushes()})
	})

	routes.PUT("/clock", func(c *gin.Context) {
		var body struct {
			Now *time.Time `json:"now"`
		}
		if c.BindJSON(&body) != nil {
			return
		}
		if body.Now == nil {
			fakes.clock.Reset()
		} else {
			fakes.clock.Set(*body.Now)
		}
		c.Status(http.StatusNoContent)
	})

	routes.POST("/reminders/run", func(c *gin.Context) {
		writeResult(c, instance.Reminders.SendReminders(c.Request.Context()))
	})

	routes.POST("/workshops/:id/approve", func(c *gin.Context) {
		writeResult(c, instance.DB.Exec("UPDATE workshops SET approved = true WHERE id = ?", c.Param("id")).Error)
	})
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}

func writeResult(c *gin.Context, err error) {
	if err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.Status(http.StatusNoContent)
}
