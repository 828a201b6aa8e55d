package fakes

import (
	"context"
	"log/slog"
	"sync"
)

// Message is a notification that a MessageSender received.
type Message struct {
	Identifier string
	Subject    string
	Body       string
}

// MessageSender logs notifications and keeps them in memory.
type MessageSender struct {
	Logger   *slog.Logger
	mutex    sync.Mutex
	messages []Message
}

// SendMessage records the message.
func (s *MessageSender) SendMessage(ctx context.Context, identifier, subject, body string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messages = append(s.messages, Message{Identifier: identifier, Subject: subject, Body: body})
	s.Logger.InfoContext(ctx, "notification", "identifier", identifier, "subject", subject)
	return nil
}

// ListMessages returns the messages sent to a normalized identifier, oldest first.
func (s *MessageSender) ListMessages(identifier string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var messages []Message
	for _, message := range s.messages {
		if message.Identifier == identifier {
			messages = append(messages, message)
		}
	}
	return messages
}
