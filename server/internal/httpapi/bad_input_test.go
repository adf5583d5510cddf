package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"pitkaki/server/internal/contract"
	"pitkaki/server/internal/testserver"
)

const internalTextPattern = `(?i)sql|pgx|gorm|panic|goroutine|unmarshal|strconv|schema|runtime`

// randomValuesPerField adds values of any type to those that suit a field's own.
const randomValuesPerField = 2

var badValuesByType = map[string][]any{
	"string": {
		"", " \t", "a\x00b", strings.Repeat("长", 5000), `'; DROP TABLE users; -- %_\ @id ?`,
		"00000000-0000-0000-0000-000000000000", "0000-00-00", "9999-12-31T23:59:59-23:59", "2200-12-31",
	},
	"integer": {-1, 0, 1.5, 1 << 31, 1e30},
	"number":  {-1e308, 0, 1e308},
	"boolean": {"true"},
	"array":   {[]any{}, []any{nil}, []any{"\x00"}, []any{"", ""}, []any{fields{}}, make([]int, 1000)},
	"object":  {fields{}, fields{"unknown": 1}},
}

var badBodies = []string{"", "null", "[]", `"text"`, "{", `{"unknown":1}`, "\xff\xfe", strings.Repeat("[", 20_000)}

var badQueryValues = []string{
	"", "\x00", "\xff", "%_\\'", "-1", "NaN", "1e400", "99999999999999999999", strings.Repeat("a", 5000),
	encodeCursor(`{}`), encodeCursor(`[]`), encodeCursor(`{"t":"0000-01-01T00:00:00Z","id":1}`), encodeCursor(`{"t":"0000-01-01T00:00:00Z"}`),
}

func encodeCursor(keyJSON string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(keyJSON))
}

type call struct{ path, body string }

func listBadCalls(random *rand.Rand, operation contract.Operation, testCase operationCase) []call {
	path := testCase.formatPath(operation)
	var calls []call
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInPath {
			for _, id := range []string{"1", "%00", "00000000-0000-0000-0000-000000000000"} {
				calls = append(calls, call{operationCase{id: id}.formatPath(operation), encodeBody(testCase.body)})
			}
			continue
		}
		for _, value := range badQueryValues {
			calls = append(calls, call{path: path + "?" + url.Values{parameter.Value.Name: {value}}.Encode()})
		}
	}
	if operation.RequestBody == nil {
		return calls
	}
	for _, body := range slices.Concat(badBodies, listBodiesWithBadField(random, operation, testCase.body)) {
		calls = append(calls, call{path, body})
	}
	return calls
}

// listBodiesWithBadField returns copies of validBody in which one field is missing or has a bad value.
func listBodiesWithBadField(random *rand.Rand, operation contract.Operation, validBody fields) []string {
	media := operation.RequestBody.Value.Content["application/json"]
	if media == nil {
		return nil
	}
	allValues := slices.Concat(badValuesByType["string"], badValuesByType["integer"], badValuesByType["array"], badValuesByType["object"])
	properties := media.Schema.Value.Properties
	var bodies []string
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		body := maps.Clone(validBody)
		delete(body, name)
		bodies = append(bodies, encodeBody(body))

		values := append([]any{nil}, badValuesByType[properties[name].Value.Type.Slice()[0]]...)
		for range randomValuesPerField {
			values = append(values, allValues[random.IntN(len(allValues))])
		}
		for _, value := range values {
			body[name] = value
			bodies = append(bodies, encodeBody(body))
		}
	}
	return bodies
}

func encodeBody(body fields) string {
	content, _ := json.Marshal(body)
	return string(content)
}

func TestBadInputNeverCausesServerErrorOrInternalText(t *testing.T) {
	server := startPermissiveServer(t)
	owners, cases := createOperationCases(t, server)
	operations := loadOperations(t)
	random := rand.New(rand.NewPCG(7, 7))

	for _, route := range slices.Sorted(maps.Keys(operations)) {
		operation := operations[route]
		testCase := cases[operation.OperationID]
		caller := owners.motorist
		if testCase.rule.motorist == forbidden {
			caller = owners.workshop
		}
		for _, badCall := range listBadCalls(random, operation, testCase) {
			response := caller.SendBytes(t, operation.Method, badCall.path, "application/json", []byte(badCall.body))
			assertUserSafe(t, response, fmt.Sprintf("%s %.150s with body %.150s", operation.Method, badCall.path, badCall.body))
		}
	}
}

func assertUserSafe(t *testing.T, response testserver.Response, description string) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, description)
	if response.Status >= http.StatusBadRequest {
		assert.NotRegexp(t, internalTextPattern, string(response.Body), description)
	}
}
