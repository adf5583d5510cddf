package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"pitkaki/server/internal/apperror"
	"pitkaki/server/internal/contract"
	"pitkaki/server/internal/event"
	"pitkaki/server/internal/model"
	"pitkaki/server/internal/openapi"
	"pitkaki/server/internal/wire"
)

// messageSend is the one event that only clients emit.
const messageSend event.Name = "message:send"

// handleEvent answers one event from client. arguments holds its name, its payload and, optionally, an ack.
// It runs on the socket's own queue, so one socket's events are handled in order.
func (hub *Hub) handleEvent(client *socket.Socket, arguments []any) {
	if !client.Connected() {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	name, payload, ack := splitArguments(arguments)

	response, err := hub.dispatchEvent(ctx, client, name, payload)
	if err != nil {
		refusal := wire.ClassifyError(err)
		if refusal.Kind == apperror.KindInternal {
			hub.logger.ErrorContext(ctx, "socket event failed", "error", err)
		}
		response = openapi.MessageAck{Error: new(wire.ToError(refusal))}
	}
	if ack != nil {
		ack([]any{response}, nil)
	}
	if isSignedOut(err) {
		disconnectSignedOut(client)
	}
}

func splitArguments(arguments []any) (name event.Name, payload any, ack socket.Ack) {
	for index, argument := range arguments {
		if callback, ok := argument.(socket.Ack); ok {
			ack = callback
		} else if text, ok := argument.(string); ok && index == 0 {
			name = event.Name(text)
		} else if index == 1 {
			payload = argument
		}
	}
	return name, payload, ack
}

func (hub *Hub) dispatchEvent(ctx context.Context, client *socket.Socket, name event.Name, payload any) (openapi.MessageAck, error) {
	actor, err := hub.authenticate(ctx, client)
	if err != nil {
		return openapi.MessageAck{}, err
	}
	switch name {
	case messageSend:
		return hub.sendMessage(ctx, actor, payload)
	case event.MessageRead:
		return openapi.MessageAck{}, hub.markRead(ctx, actor, payload)
	default:
		return openapi.MessageAck{}, apperror.InvalidField("event", "The request could not be read.")
	}
}

func (hub *Hub) sendMessage(ctx context.Context, actor model.Actor, payload any) (openapi.MessageAck, error) {
	input, err := decodePayload[openapi.MessageInput]("MessageInput", payload)
	if err != nil {
		return openapi.MessageAck{}, err
	}
	message, err := hub.Chat.SendMessage(ctx, actor, wire.FromMessageInput(input))
	if err != nil {
		return openapi.MessageAck{}, err
	}
	return openapi.MessageAck{Message: new(wire.ToMessage(message))}, nil
}

func (hub *Hub) markRead(ctx context.Context, actor model.Actor, payload any) error {
	input, err := decodePayload[openapi.MessageReadInput]("MessageReadInput", payload)
	if err != nil {
		return err
	}
	return hub.Chat.MarkRead(ctx, actor, input.ThreadID, input.Sequence)
}

// decodePayload validates payload against the contract's schema schemaName and converts it to Input.
func decodePayload[Input any](schemaName string, payload any) (Input, error) {
	var input Input
	apiContract, err := contract.Load()
	if err != nil {
		return input, err
	}
	normalized, err := contract.NormalizeValue(apiContract.GetSchema(schemaName), payload)
	if err != nil {
		return input, err
	}
	content, err := json.Marshal(normalized)
	if err == nil {
		err = json.Unmarshal(content, &input)
	}
	if err != nil {
		return input, fmt.Errorf("convert %s: %w", schemaName, err)
	}
	return input, nil
}
