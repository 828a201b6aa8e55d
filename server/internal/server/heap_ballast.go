package server

const heapBallastBytes = 32 << 20

// AllocateHeapBallast returns memory that the caller keeps alive while it serves. A collection
// starts when the heap has doubled, and a replica's live heap is only a few megabytes, so without
// ballast one starts every few hundred requests. A higher GOGC would instead multiply the memory of
// open WebSockets and uploads. The ballast is never written, so it is not resident itself.
func AllocateHeapBallast() []byte {
	return make([]byte, heapBallastBytes)
}
