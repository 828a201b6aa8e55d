package apitest

import "sync"

// SendConcurrently calls send from requestCount goroutines at once and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses for each HTTP status.
func CountStatuses(responses []*Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
