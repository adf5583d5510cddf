openapi: '3.0.3'
info:
  title: Pitkaki API
  version: '1.0.0'
  description: 'The contract between the app and the server. Strings in request bodies are trimmed before validation, and lengths count code points. Dates are Singapore calendar dates. `x-message` is the field error shown for a value outside its limits.'
servers: [{ url: / }]
security: [{ bearerAuth: [] }]

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [System]
      summary: Succeeds while the process runs
      security: []
      responses:
        '200': { description: Running }
        default: { $ref: '#/components/responses/Error' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [System]
      summary: Succeeds while the database is reachable
      security: []
      responses:
        '200': { description: Ready }
        default: { $ref: '#/components/responses/Error' }

  /catalog:
    get:
      operationId: getCatalog
      tags: [System]
      summary: 'Areas, categories, services and configured providers'
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Catalog' } } }
        default: { $ref: '#/components/responses/Error' }

  /hotlines:
    get:
      operationId: listHotlines
      tags: [Content]
      summary: 'Every hotline, in display order'
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/HotlinePage' } } }
        default: { $ref: '#/components/responses/Error' }

  /articles:
    get:
      operationId: listArticles
      tags: [Content]
      summary: Published articles
      security: []
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ArticleCategory' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ArticlePage' } } }
        default: { $ref: '#/components/responses/Error' }

  /articles/{id}:
    get:
      operationId: getArticle
      tags: [Content]
      summary: A published article
      security: []
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Article' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      operationId: requestSignInCode
      tags: [Account]
      summary: Send a sign-in code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactInput' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [Account]
      summary: Exchange a code for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [Account]
      summary: End this session
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out-others:
    post:
      operationId: signOutOtherDevices
      tags: [Account]
      summary: End every other session
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/registration:
    post:
      operationId: registerUser
      tags: [Account]
      summary: 'Choose a role and name, once'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RegistrationInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [Account]
      summary: The signed-in user
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateCurrentUser
      tags: [Account]
      summary: Change the name or preferences
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      tags: [Account]
      summary: Delete the account and its personal data
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/contact/request-code:
    post:
      operationId: requestContactCode
      tags: [Account]
      summary: Send a code to a new contact
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ContactInput' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/contact/verify:
    post:
      operationId: verifyContactCode
      tags: [Account]
      summary: Add or change a contact
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CodeInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/push-token:
    put:
      operationId: setPushToken
      tags: [Account]
      summary: "Register this device's push token"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/driver-profile:
    get:
      operationId: getDriverProfile
      tags: [Account]
      summary: Driver details
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateDriverProfile
      tags: [Account]
      summary: Edit driver details
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DriverProfileInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DriverProfile' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDriverProfile
      tags: [Account]
      summary: Remove driver details
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /vehicles:
    get:
      operationId: listVehicles
      tags: [Vehicles]
      summary: "The motorist's vehicles, in one page"
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VehiclePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVehicle
      tags: [Vehicles]
      summary: Add a vehicle
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
        default: { $ref: '#/components/responses/Error' }

  /vehicles/{id}:
    get:
      operationId: getVehicle
      tags: [Vehicles]
      summary: A vehicle
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateVehicle
      tags: [Vehicles]
      summary: "Replace a vehicle's fields"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VehicleInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Vehicle' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteVehicle
      tags: [Vehicles]
      summary: Delete a vehicle that has no active job
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /vehicles/{id}/service-records:
    get:
      operationId: listServiceRecords
      tags: [Vehicles]
      summary: 'Service history, by service date'
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ServiceRecordPage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createServiceRecord
      tags: [Vehicles]
      summary: Add a manual entry
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ServiceRecordInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ServiceRecord' } } }
        default: { $ref: '#/components/responses/Error' }

  /service-records/{id}:
    get:
      operationId: getServiceRecord
      tags: [Vehicles]
      summary: A service record
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ServiceRecord' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateServiceRecord
      tags: [Vehicles]
      summary: Edit a manual entry
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ServiceRecordInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ServiceRecord' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteServiceRecord
      tags: [Vehicles]
      summary: Delete a manual entry
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /requests:
    get:
      operationId: listRequests
      tags: [Repairs]
      summary: "The motorist's requests"
      parameters:
        - { name: group, in: query, schema: { $ref: '#/components/schemas/RequestGroup' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RepairRequestPage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRequest
      tags: [Repairs]
      summary: Post a problem
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RequestInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/RepairRequest' } } }
        default: { $ref: '#/components/responses/Error' }

  /requests/{id}:
    get:
      operationId: getRequest
      tags: [Repairs]
      summary: 'A request, as the caller may see it'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/RepairRequest' } } }
        default: { $ref: '#/components/responses/Error' }

  /requests/{id}/cancel:
    post:
      operationId: cancelRequest
      tags: [Repairs]
      summary: Cancel an open request
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/RepairRequest' } } }
        default: { $ref: '#/components/responses/Error' }

  /open-requests:
    get:
      operationId: listOpenRequests
      tags: [Repairs]
      summary: "Open requests in the workshop's areas that it has not quoted"
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RepairRequestPage' } }
        default: { $ref: '#/components/responses/Error' }

  /requests/{id}/quotes:
    get:
      operationId: listRequestQuotes
      tags: [Repairs]
      summary: "A request's quotes, in one page"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/QuotePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createQuote
      tags: [Repairs]
      summary: Send a quote
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/QuoteInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
        default: { $ref: '#/components/responses/Error' }

  /quotes:
    get:
      operationId: listWorkshopQuotes
      tags: [Repairs]
      summary: "The workshop's quotes"
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/QuoteStatus' } }
        - { name: category, in: query, schema: { type: string, minLength: 1, maxLength: 40 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/QuotePage' } } }
        default: { $ref: '#/components/responses/Error' }

  /quotes/{id}/withdraw:
    post:
      operationId: withdrawQuote
      tags: [Repairs]
      summary: Withdraw a pending quote
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Quote' } } }
        default: { $ref: '#/components/responses/Error' }

  /quotes/{id}/accept:
    post:
      operationId: acceptQuote
      tags: [Repairs]
      summary: Accept a quote and book its job
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/DropOffInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs:
    get:
      operationId: listJobs
      tags: [Repairs]
      summary: "The caller's jobs"
      parameters:
        - { name: group, in: query, schema: { $ref: '#/components/schemas/JobGroup' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/JobStatus' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}:
    get:
      operationId: getJob
      tags: [Repairs]
      summary: A job
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/status:
    post:
      operationId: moveJob
      tags: [Repairs]
      summary: Move a job to the named status
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobStatusInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/drop-off:
    put:
      operationId: setJobDropOff
      tags: [Repairs]
      summary: "Change a booked job's drop-off time"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DropOffInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/delay:
    post:
      operationId: reportJobDelay
      tags: [Repairs]
      summary: Send a new ready estimate with a reason
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DelayInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/rating:
    post:
      operationId: rateJob
      tags: [Repairs]
      summary: 'Rate a collected job, once'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RatingInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Rating' } } }
        default: { $ref: '#/components/responses/Error' }

  /jobs/{id}/change-orders:
    post:
      operationId: createChangeOrder
      tags: [Repairs]
      summary: Propose extra work
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangeOrderInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ChangeOrder' } } }
        default: { $ref: '#/components/responses/Error' }

  /change-orders/{id}/approve:
    post:
      operationId: approveChangeOrder
      tags: [Repairs]
      summary: Approve pending extra work
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChangeOrder' } } }
        default: { $ref: '#/components/responses/Error' }

  /change-orders/{id}/decline:
    post:
      operationId: declineChangeOrder
      tags: [Repairs]
      summary: Decline pending extra work
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChangeOrder' } } }
        default: { $ref: '#/components/responses/Error' }

  /change-orders/{id}/withdraw:
    post:
      operationId: withdrawChangeOrder
      tags: [Repairs]
      summary: Withdraw pending extra work
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ChangeOrder' } } }
        default: { $ref: '#/components/responses/Error' }

  /dashboard:
    get:
      operationId: getDashboard
      tags: [Repairs]
      summary: "The workshop's counts and today's agenda"
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Dashboard' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/workshop:
    get:
      operationId: getOwnWorkshop
      tags: [Workshops]
      summary: "The caller's workshop"
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Workshop' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveOwnWorkshop
      tags: [Workshops]
      summary: "Create or edit the caller's workshop"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkshopInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Workshop' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/workshop/staff:
    get:
      operationId: listStaff
      tags: [Workshops]
      summary: "The workshop's staff, in one page"
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/StaffMemberPage' } }
        default: { $ref: '#/components/responses/Error' }

  /me/workshop/staff/{id}:
    delete:
      operationId: removeStaffMember
      tags: [Workshops]
      summary: "Remove a colleague, or leave with one's own id"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /me/workshop/invitations:
    post:
      operationId: createInvitation
      tags: [Workshops]
      summary: Create a single-use invitation code
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Invitation' } } }
        default: { $ref: '#/components/responses/Error' }

  /me/workshop/join:
    post:
      operationId: joinWorkshop
      tags: [Workshops]
      summary: Join a workshop with an invitation code
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvitationInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Workshop' } } }
        default: { $ref: '#/components/responses/Error' }

  /workshops:
    get:
      operationId: listWorkshops
      tags: [Workshops]
      summary: 'Approved workshops; `sort=distance` needs `lat` and `lng`'
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 60 } }
        - { name: service, in: query, schema: { type: string, minLength: 1, maxLength: 40 } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/WorkshopSort' } }
        - {
            name: lat,
            in: query,
            schema: { type: number, format: double, minimum: -90, maximum: 90 },
          }
        - {
            name: lng,
            in: query,
            schema: { type: number, format: double, minimum: -180, maximum: 180 },
          }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkshopPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /workshops/{id}:
    get:
      operationId: getWorkshop
      tags: [Workshops]
      summary: "A workshop's profile"
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Workshop' } } }
        default: { $ref: '#/components/responses/Error' }

  /workshops/{id}/reviews:
    get:
      operationId: listReviews
      tags: [Workshops]
      summary: "A workshop's reviews"
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /reviews/{id}/reply:
    post:
      operationId: replyToReview
      tags: [Workshops]
      summary: 'Reply to a review, once'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewReplyInput' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }

  /favourites:
    get:
      operationId: listFavourites
      tags: [Workshops]
      summary: Favourite workshops
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkshopPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /favourites/{workshopId}:
    put:
      operationId: addFavourite
      tags: [Workshops]
      summary: Add a favourite
      parameters:
        - { name: workshopId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFavourite
      tags: [Workshops]
      summary: Remove a favourite
      parameters:
        - { name: workshopId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /threads:
    get:
      operationId: listThreads
      tags: [Chat]
      summary: 'Threads, by latest message'
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ThreadKind' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openThread
      tags: [Chat]
      summary: 'Create a thread, or return the existing one'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }

  /threads/{id}:
    get:
      operationId: getThread
      tags: [Chat]
      summary: A thread
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }

  /threads/{id}/messages:
    get:
      operationId: listMessages
      tags: [Chat]
      summary: 'Messages, newest first; with `afterSequence`, oldest first'
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - {
            name: afterSequence,
            in: query,
            schema: { type: integer, minimum: 0, maximum: 2000000000 },
          }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Error' }

  /unread-counts:
    get:
      operationId: getUnreadCounts
      tags: [Chat]
      summary: Unread message counts
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadCounts' } } }
        default: { $ref: '#/components/responses/Error' }

  /uploads:
    post:
      operationId: createUpload
      tags: [Uploads]
      summary: 'Upload a JPEG, PNG or WebP photo of at most 10 MB'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Error' }

  /uploads/{id}:
    get:
      operationId: getUpload
      tags: [Uploads]
      summary: A photo that the caller may see
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/UploadSize' } }
      responses:
        '200':
          description: OK
          headers: { Cache-Control: { required: true, schema: { type: string } } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [Notifications]
      summary: The inbox
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } }
        default: { $ref: '#/components/responses/Error' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [Notifications]
      summary: Mark notifications read
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/NotificationReadInput' } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: createReport
      tags: [Moderation]
      summary: Report content or a workshop to the operator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }

  /blocks:
    get:
      operationId: listBlocks
      tags: [Moderation]
      summary: "The blocks that the caller's side made, in one page"
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBlock
      tags: [Moderation]
      summary: 'Block the other party, or return the existing block'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BlockInput' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Block' } } }
        default: { $ref: '#/components/responses/Error' }

  /blocks/{id}:
    delete:
      operationId: deleteBlock
      tags: [Moderation]
      summary: Undo a block
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

  /identity/start:
    post:
      operationId: startIdentityImport
      tags: [Identity]
      summary: Start an import and get the browser URL
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/IdentityStartInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/IdentityStart' } } }
        default: { $ref: '#/components/responses/Error' }

  /identity/callback:
    get:
      operationId: completeIdentityAuthorization
      tags: [Identity]
      summary: "The provider's redirect target; redirects to the return link"
      security: []
      parameters:
        - { name: state, in: query, schema: { type: string, maxLength: 255 } }
        - { name: code, in: query, schema: { type: string, maxLength: 2000 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302':
          description: 'To the return link, with `code` or `error`'
          headers: { Location: { required: true, schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }

  /identity/keys:
    get:
      operationId: getIdentityKeys
      tags: [Identity]
      summary: "The server's public keys, as a JSON Web Key Set"
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { type: object, additionalProperties: true } } }
        default: { $ref: '#/components/responses/Error' }

  /identity/result:
    get:
      operationId: getIdentityResult
      tags: [Identity]
      summary: 'The imported fields, for confirmation'
      parameters:
        - {
            name: code,
            in: query,
            required: true,
            schema: { type: string, minLength: 1, maxLength: 100 },
          }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/IdentityResult' } } }
        default: { $ref: '#/components/responses/Error' }

  /identity/confirm:
    post:
      operationId: confirmIdentityImport
      tags: [Identity]
      summary: Save the chosen fields in one transaction
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/IdentityConfirmationInput' } }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes: { bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT } }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 200 }
      description: '`nextCursor` of the previous page.'
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100 }
      description: 'Page size; 30 when omitted.'
  responses:
    Error:
      description: A refusal or a failure
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorResponse' } } }
  schemas:
    ErrorResponse:
      type: object
      description: '`message` and the values of `fields` are written for the user.'
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        fields: { type: object, additionalProperties: { type: string } }

    Role:
      type: string
      enum: [motorist, workshop]

    CatalogEntry:
      type: object
      required: [id, name]
      properties:
        id: { type: string }
        name: { type: string }

    Area:
      type: object
      required: [id, name, region, lat, lng, aliases]
      properties:
        id: { type: string }
        name: { type: string }
        region: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        aliases:
          type: array
          items: { type: string }
          description: Other names that a search matches.

    Providers:
      type: object
      description: Which optional providers the operator has configured.
      required: [sms, push, identity]
      properties:
        sms: { type: boolean }
        push: { type: boolean }
        identity: { type: boolean }

    Catalog:
      type: object
      required: [areas, categories, services, providers]
      properties:
        areas: { type: array, items: { $ref: '#/components/schemas/Area' } }
        categories: { type: array, items: { $ref: '#/components/schemas/CatalogEntry' } }
        services: { type: array, items: { $ref: '#/components/schemas/CatalogEntry' } }
        providers: { $ref: '#/components/schemas/Providers' }

    HotlineGroup:
      type: string
      enum: [emergency, insurance, towing, tyres, valet]

    Hotline:
      type: object
      required: [id, group, label, number, note, sortOrder]
      properties:
        id: { type: string, format: uuid }
        group: { $ref: '#/components/schemas/HotlineGroup' }
        label: { type: string }
        number: { type: string }
        note: { type: string, nullable: true }
        sortOrder: { type: integer }

    HotlinePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Hotline' } }
        nextCursor: { type: string, nullable: true }

    ArticleCategory:
      type: string
      enum: [advice, news, qa]

    Article:
      type: object
      required: [id, category, title, summary, body, coverUrl, publishedAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ArticleCategory' }
        title: { type: string }
        summary: { type: string }
        body: { type: string, description: Markdown with no raw HTML. }
        coverUrl: { type: string, nullable: true }
        publishedAt: { type: string, format: date-time }

    ArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Article' } }
        nextCursor: { type: string, nullable: true }

    ContactInput:
      type: object
      required: [contact]
      additionalProperties: false
      properties:
        contact:
          type: string
          minLength: 1
          maxLength: 254
          description: 'An e-mail address or a Singapore mobile number, in any usual spelling.'

    CodeInput:
      type: object
      required: [contact, code]
      additionalProperties: false
      properties:
        contact:
          type: string
          minLength: 1
          maxLength: 254
          description: 'An e-mail address or a Singapore mobile number, in any usual spelling.'
        code:
          type: string
          minLength: 1
          maxLength: 20
          description: Six digits. Whitespace is ignored.

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      description: '`role` is absent until registration.'
      required:
        - id
        - displayName
        - email
        - phone
        - workshopId
        - isWorkshopOwner
        - notifyNewRequests
        - createdAt
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        email: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        workshopId: { type: string, format: uuid, nullable: true }
        isWorkshopOwner: { type: boolean }
        notifyNewRequests: { type: boolean }
        createdAt: { type: string, format: date-time }

    RegistrationInput:
      type: object
      required: [role, displayName]
      additionalProperties: false
      properties:
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string, minLength: 1, maxLength: 60 }

    UserInput:
      type: object
      required: [displayName]
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
        notifyNewRequests: { type: boolean }

    PushPlatform:
      type: string
      enum: [ios, android]

    PushTokenInput:
      type: object
      required: [token, platform]
      additionalProperties: false
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
        platform: { $ref: '#/components/schemas/PushPlatform' }

    DriverProfile:
      type: object
      description: Every field is null when no profile is stored.
      required: [licenceClass, licenceValidity, importedAt]
      properties:
        licenceClass: { type: string, nullable: true }
        licenceValidity: { type: string, nullable: true }
        importedAt: { type: string, format: date-time, nullable: true }

    DriverProfileInput:
      type: object
      additionalProperties: false
      properties:
        licenceClass: { type: string, maxLength: 40, nullable: true }
        licenceValidity: { type: string, maxLength: 60, nullable: true }

    VehicleSource:
      type: string
      enum: [manual, national_id]

    Vehicle:
      type: object
      required:
        - id
        - plate
        - make
        - model
        - year
        - mileageKm
        - roadTaxExpiry
        - insuranceExpiry
        - remindRoadTax
        - remindInsurance
        - source
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        make: { type: string, nullable: true }
        model: { type: string, nullable: true }
        year: { type: integer, nullable: true }
        mileageKm: { type: integer, nullable: true }
        roadTaxExpiry: { type: string, format: date, nullable: true }
        insuranceExpiry: { type: string, format: date, nullable: true }
        remindRoadTax: { type: boolean }
        remindInsurance: { type: boolean }
        source: { $ref: '#/components/schemas/VehicleSource' }

    VehiclePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Vehicle' } }
        nextCursor: { type: string, nullable: true }

    VehicleInput:
      type: object
      description: 'An omitted field is stored as null; an omitted reminder switch as true.'
      required: [plate]
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the existing row.
        plate: { type: string, minLength: 1, maxLength: 30 }
        make: { type: string, maxLength: 40, nullable: true }
        model: { type: string, maxLength: 60, nullable: true }
        year:
          type: integer
          minimum: 1900
          maximum: 2100
          x-message: 'Enter a four-digit year, such as 2019.'
          nullable: true
        mileageKm:
          type: integer
          minimum: 0
          maximum: 2000000
          x-message: 'Enter a mileage from 0 to 2,000,000 km.'
          nullable: true
        roadTaxExpiry: { type: string, format: date, nullable: true }
        insuranceExpiry: { type: string, format: date, nullable: true }
        remindRoadTax: { type: boolean }
        remindInsurance: { type: boolean }

    ServiceRecord:
      type: object
      description: '`jobId` is null for an entry that the owner added.'
      required:
        - id
        - vehicleId
        - jobId
        - workshopId
        - date
        - workshopName
        - workDone
        - priceCents
        - mileageKm
        - warrantyUntil
      properties:
        id: { type: string, format: uuid }
        vehicleId: { type: string, format: uuid }
        jobId: { type: string, format: uuid, nullable: true }
        workshopId: { type: string, format: uuid, nullable: true }
        date: { type: string, format: date }
        workshopName: { type: string }
        workDone: { type: string }
        priceCents: { type: integer, nullable: true }
        mileageKm: { type: integer, nullable: true }
        warrantyUntil: { type: string, format: date, nullable: true }

    ServiceRecordPage:
      type: object
      required: [items, nextCursor, yearSpendCents]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ServiceRecord' } }
        nextCursor: { type: string, nullable: true }
        yearSpendCents:
          type: integer
          description: Total price of the records dated in the last 12 months.

    ServiceRecordInput:
      type: object
      required: [date, workDone]
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the existing row.
        date: { type: string, format: date }
        workshopName: { type: string, maxLength: 60 }
        workDone: { type: string, minLength: 1, maxLength: 1000 }
        priceCents:
          type: integer
          minimum: 0
          maximum: 10000000
          x-message: 'Enter an amount from S$0 to S$100,000.'
          nullable: true
        mileageKm:
          type: integer
          minimum: 0
          maximum: 2000000
          x-message: 'Enter a mileage from 0 to 2,000,000 km.'
          nullable: true

    OpeningHours:
      type: object
      description: One open day in Singapore time. A weekday with no entry is closed.
      required: [weekday, opensAt, closesAt]
      additionalProperties: false
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: 'ISO 8601: 1 is Monday.' }
        opensAt:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-message: 'Enter a time such as 09:00.'
        closesAt:
          type: string
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
          x-message: 'Enter a time such as 09:00.'

    WorkshopSummary:
      type: object
      required: [id, name, address, lat, lng, ratingAvg, ratingCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        ratingAvg:
          type: number
          format: double
          nullable: true
          description: Null until the first rating.
        ratingCount: { type: integer }

    TrackRecord:
      type: object
      description: Present from five collected jobs on.
      required: [jobCount, billedAsQuotedCount, onTimeCount]
      properties:
        jobCount: { type: integer }
        billedAsQuotedCount: { type: integer }
        onTimeCount: { type: integer }

    Workshop:
      type: object
      description: '`starCounts` and `trackRecord` are absent in lists.'
      required:
        - id
        - name
        - address
        - lat
        - lng
        - services
        - areas
        - phone
        - openingHours
        - ratingAvg
        - ratingCount
        - approved
        - isFavourite
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        services: { type: array, items: { type: string } }
        areas: { type: array, items: { type: string } }
        phone: { type: string, nullable: true }
        openingHours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
          description: Empty when the workshop has not stated its hours.
        ratingAvg: { type: number, format: double, nullable: true }
        ratingCount: { type: integer }
        approved: { type: boolean }
        isFavourite: { type: boolean }
        starCounts:
          type: array
          items: { type: integer }
          minItems: 5
          maxItems: 5
          description: Rating counts for 1 to 5 stars.
        trackRecord: { $ref: '#/components/schemas/TrackRecord' }

    WorkshopPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Workshop' } }
        nextCursor: { type: string, nullable: true }

    WorkshopSort:
      type: string
      enum: [rating, distance]

    WorkshopInput:
      type: object
      required: [name, address, lat, lng, services]
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        address: { type: string, minLength: 1, maxLength: 200 }
        lat:
          type: number
          format: double
          minimum: 1.15
          maximum: 1.48
          x-message: Choose a location in Singapore.
        lng:
          type: number
          format: double
          minimum: 103.59
          maximum: 104.1
          x-message: Choose a location in Singapore.
        services:
          type: array
          items: { type: string, minLength: 1, maxLength: 40 }
          minItems: 1
          maxItems: 20
          x-message: Choose at least one service.
        areas:
          type: array
          items: { type: string, minLength: 1, maxLength: 40 }
          minItems: 1
          maxItems: 60
          x-message: Choose at least one area.
          description: Defaults to every area.
        phone: { type: string, maxLength: 30, nullable: true }
        openingHours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
          maxItems: 7

    StaffMember:
      type: object
      required: [id, displayName, isOwner, joinedAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        isOwner: { type: boolean }
        joinedAt: { type: string, format: date-time }

    StaffMemberPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        nextCursor: { type: string, nullable: true }

    Invitation:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }

    InvitationInput:
      type: object
      required: [code]
      additionalProperties: false
      properties:
        code: { type: string, minLength: 1, maxLength: 40 }

    Review:
      type: object
      required:
        - id
        - stars
        - comment
        - firstName
        - vehicleModel
        - categoryName
        - createdAt
        - reply
        - repliedAt
      properties:
        id: { type: string, format: uuid }
        stars: { type: integer }
        comment: { type: string, nullable: true }
        firstName: { type: string, nullable: true }
        vehicleModel: { type: string, nullable: true }
        categoryName: { type: string }
        createdAt: { type: string, format: date-time }
        reply: { type: string, nullable: true }
        repliedAt: { type: string, format: date-time, nullable: true }

    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }

    ReviewReplyInput:
      type: object
      required: [reply]
      additionalProperties: false
      properties:
        reply: { type: string, minLength: 1, maxLength: 500 }

    VehicleSnapshot:
      type: object
      description: The vehicle as it was when the request was posted. A field that the viewer may not see is null.
      required: [plate, make, model, year, mileageKm]
      properties:
        plate: { type: string, nullable: true }
        make: { type: string, nullable: true }
        model: { type: string, nullable: true }
        year: { type: integer, nullable: true }
        mileageKm: { type: integer, nullable: true }

    RequestStatus:
      type: string
      enum: [open, accepted, cancelled, expired]

    RequestGroup:
      type: string
      enum: [open, active, closed]
      description: '`active` is an accepted request whose job is booked, in progress or ready.'

    RepairRequest:
      type: object
      description: "A field that the viewer may not see is null or empty. `ownQuote` is the calling workshop's latest quote."
      required:
        - id
        - status
        - vehicleId
        - vehicle
        - category
        - categoryName
        - description
        - photoUrls
        - area
        - areaName
        - lat
        - lng
        - quoteCount
        - lowestPriceCents
        - motoristName
        - createdAt
        - expiresAt
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
        vehicleId: { type: string, format: uuid, nullable: true }
        vehicle: { $ref: '#/components/schemas/VehicleSnapshot' }
        category: { type: string }
        categoryName: { type: string }
        description: { type: string }
        photoUrls: { type: array, items: { type: string } }
        area: { type: string }
        areaName: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        quoteCount:
          type: integer
          nullable: true
          description: 'Acceptable quotes while open; afterwards, quotes that were not withdrawn.'
        lowestPriceCents: { type: integer, nullable: true }
        motoristName: { type: string, nullable: true }
        job: { $ref: '#/components/schemas/JobReference' }
        ownQuote: { $ref: '#/components/schemas/Quote' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }

    RepairRequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RepairRequest' } }
        nextCursor: { type: string, nullable: true }

    JobReference:
      type: object
      required: [id, status, workshopName, agreedTotalCents]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/JobStatus' }
        workshopName: { type: string }
        agreedTotalCents: { type: integer }

    RequestInput:
      type: object
      required: [vehicleId, category, description, area]
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the existing row.
        vehicleId: { type: string, format: uuid }
        category: { type: string, minLength: 1, maxLength: 40 }
        description: { type: string, minLength: 10, maxLength: 1000 }
        area:
          type: string
          minLength: 1
          maxLength: 40
          description: 'An area id, or `anywhere`.'
        photoUrls:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
            description: 'A `url` from `POST /uploads`.'
          maxItems: 5
          x-message: Add up to 5 photos.
        lat:
          type: number
          format: double
          minimum: 1.15
          maximum: 1.48
          x-message: Choose a location in Singapore.
          nullable: true
        lng:
          type: number
          format: double
          minimum: 103.59
          maximum: 104.1
          x-message: Choose a location in Singapore.
          nullable: true

    QuoteStatus:
      type: string
      enum: [pending, accepted, declined, withdrawn]

    PartsGrade:
      type: string
      enum: [genuine, oem, aftermarket, used]

    PriceBreakdown:
      type: object
      description: The three amounts add up to the price.
      required: [partsCents, labourCents, feesCents]
      additionalProperties: false
      properties:
        partsCents:
          type: integer
          minimum: 0
          maximum: 10000000
          x-message: 'Enter an amount from S$0 to S$100,000.'
        labourCents:
          type: integer
          minimum: 0
          maximum: 10000000
          x-message: 'Enter an amount from S$0 to S$100,000.'
        feesCents:
          type: integer
          minimum: 0
          maximum: 10000000
          x-message: 'Enter an amount from S$0 to S$100,000.'

    QuotedRequest:
      type: object
      required: [category, categoryName, description, areaName, vehicle, jobId]
      properties:
        category: { type: string }
        categoryName: { type: string }
        description: { type: string }
        areaName: { type: string }
        vehicle: { $ref: '#/components/schemas/VehicleSnapshot' }
        jobId: { type: string, format: uuid, nullable: true }

    Quote:
      type: object
      description: '`request` is present in `GET /quotes` only.'
      required:
        - id
        - requestId
        - workshopId
        - workshop
        - priceCents
        - estHours
        - note
        - validUntil
        - status
        - isExpired
        - warrantyMonths
        - earliestDropOffDate
        - createdAt
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        workshopId: { type: string, format: uuid }
        workshop: { $ref: '#/components/schemas/WorkshopSummary' }
        priceCents: { type: integer }
        estHours: { type: integer }
        note: { type: string }
        validUntil: { type: string, format: date }
        status: { $ref: '#/components/schemas/QuoteStatus' }
        isExpired: { type: boolean, description: 'True for a pending quote past `validUntil`.' }
        breakdown: { $ref: '#/components/schemas/PriceBreakdown' }
        partsGrade: { $ref: '#/components/schemas/PartsGrade' }
        warrantyMonths: { type: integer, nullable: true }
        earliestDropOffDate: { type: string, format: date, nullable: true }
        request: { $ref: '#/components/schemas/QuotedRequest' }
        createdAt: { type: string, format: date-time }

    QuotePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Quote' } }
        nextCursor: { type: string, nullable: true }

    QuoteInput:
      type: object
      required: [priceCents, estHours]
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the existing row.
        priceCents:
          type: integer
          minimum: 100
          maximum: 10000000
          x-message: 'Enter a price from S$1 to S$100,000.'
        estHours:
          type: integer
          minimum: 1
          maximum: 720
          x-message: Enter a time from 1 to 720 hours.
        note: { type: string, maxLength: 500 }
        validUntil:
          type: string
          format: date
          description: "Defaults to the request's expiry date."
          nullable: true
        breakdown: { $ref: '#/components/schemas/PriceBreakdown' }
        partsGrade: { $ref: '#/components/schemas/PartsGrade' }
        warrantyMonths:
          type: integer
          minimum: 1
          maximum: 120
          x-message: Enter a warranty from 1 to 120 months.
          nullable: true
        earliestDropOffDate: { type: string, format: date, nullable: true }

    DropOffInput:
      type: object
      additionalProperties: false
      properties:
        dropOffAt:
          type: string
          format: date-time
          description: Null leaves the time to be arranged in chat.
          nullable: true

    JobStatus:
      type: string
      enum: [booked, in_progress, ready, collected, cancelled]

    JobGroup:
      type: string
      enum: [active, closed]
      description: '`active` is booked, in progress or ready.'

    JobMove:
      type: object
      required: [status, actorRole, movedAt]
      properties:
        status: { $ref: '#/components/schemas/JobStatus' }
        actorRole: { $ref: '#/components/schemas/Role' }
        movedAt: { type: string, format: date-time }

    ChangeOrderStatus:
      type: string
      enum: [pending, approved, declined, withdrawn, lapsed]

    ChangeOrder:
      type: object
      required: [id, jobId, description, priceCents, extraHours, photoUrl, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        description: { type: string }
        priceCents: { type: integer }
        extraHours: { type: integer }
        photoUrl: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/ChangeOrderStatus' }
        createdAt: { type: string, format: date-time }

    ChangeOrderInput:
      type: object
      required: [description, priceCents]
      additionalProperties: false
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated. Repeating it returns the existing row.
        description: { type: string, minLength: 1, maxLength: 500 }
        priceCents:
          type: integer
          minimum: 100
          maximum: 10000000
          x-message: 'Enter a price from S$1 to S$100,000.'
        extraHours:
          type: integer
          minimum: 0
          maximum: 720
          x-message: Enter a time from 0 to 720 hours.
        photoUrl:
          type: string
          minLength: 1
          maxLength: 100
          description: 'A `url` from `POST /uploads`.'
          nullable: true

    Rating:
      type: object
      required: [jobId, stars, comment, createdAt]
      properties:
        jobId: { type: string, format: uuid }
        stars: { type: integer }
        comment: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }

    RatingInput:
      type: object
      required: [stars]
      additionalProperties: false
      properties:
        stars: { type: integer, minimum: 1, maximum: 5, x-message: Choose from 1 to 5 stars. }
        comment: { type: string, maxLength: 500, nullable: true }

    Job:
      type: object
      required:
        - id
        - requestId
        - quoteId
        - workshopId
        - vehicleId
        - status
        - vehicle
        - category
        - categoryName
        - description
        - photoUrls
        - workshop
        - workshopPhone
        - workshopOpeningHours
        - motoristName
        - motoristPhone
        - quotePriceCents
        - quoteNote
        - estHours
        - warrantyMonths
        - earliestDropOffDate
        - changeOrders
        - agreedTotalCents
        - dropOffAt
        - estimatedReadyAt
        - revisedReadyAt
        - delayReason
        - readyAt
        - collectedAt
        - finalPriceCents
        - workDone
        - defaultWorkDone
        - mileageKm
        - cancelReason
        - timeline
        - createdAt
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        quoteId: { type: string, format: uuid }
        workshopId: { type: string, format: uuid }
        vehicleId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/JobStatus' }
        vehicle: { $ref: '#/components/schemas/VehicleSnapshot' }
        category: { type: string }
        categoryName: { type: string }
        description: { type: string }
        photoUrls: { type: array, items: { type: string } }
        workshop: { $ref: '#/components/schemas/WorkshopSummary' }
        workshopPhone: { type: string, nullable: true }
        workshopOpeningHours: { type: array, items: { $ref: '#/components/schemas/OpeningHours' } }
        motoristName: { type: string, nullable: true }
        motoristPhone:
          type: string
          nullable: true
          description: Present while the job is active.
        quotePriceCents: { type: integer }
        quoteNote: { type: string }
        estHours: { type: integer }
        warrantyMonths: { type: integer, nullable: true }
        earliestDropOffDate: { type: string, format: date, nullable: true }
        changeOrders: { type: array, items: { $ref: '#/components/schemas/ChangeOrder' } }
        agreedTotalCents: { type: integer, description: The quote plus approved change orders. }
        dropOffAt: { type: string, format: date-time, nullable: true }
        estimatedReadyAt:
          type: string
          format: date-time
          nullable: true
          description: The start plus quoted and approved hours. Null before the start.
        revisedReadyAt:
          type: string
          format: date-time
          nullable: true
          description: "The workshop's later estimate, explained by `delayReason`."
        delayReason: { type: string, nullable: true }
        readyAt: { type: string, format: date-time, nullable: true }
        collectedAt: { type: string, format: date-time, nullable: true }
        finalPriceCents: { type: integer, nullable: true }
        workDone: { type: string, nullable: true }
        defaultWorkDone:
          type: string
          description: 'The category and approved extra work; recorded when collection gives no `workDone`.'
        mileageKm: { type: integer, nullable: true }
        cancelReason: { type: string, nullable: true }
        timeline: { type: array, items: { $ref: '#/components/schemas/JobMove' } }
        rating: { $ref: '#/components/schemas/Rating' }
        createdAt: { type: string, format: date-time }

    JobPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { type: string, nullable: true }

    JobStatusInput:
      type: object
      description: '`finalPriceCents`, `workDone` and `mileageKm` apply to `collected`; `reason` to `cancelled`.'
      required: [status]
      additionalProperties: false
      properties:
        status: { $ref: '#/components/schemas/JobStatus' }
        finalPriceCents:
          type: integer
          minimum: 0
          maximum: 2000000000
          x-message: Enter a price up to the agreed total.
          nullable: true
        workDone: { type: string, maxLength: 1000, nullable: true }
        mileageKm:
          type: integer
          minimum: 0
          maximum: 2000000
          x-message: 'Enter a mileage from 0 to 2,000,000 km.'
          nullable: true
        reason: { type: string, maxLength: 500, nullable: true }

    DelayInput:
      type: object
      required: [readyAt, reason]
      additionalProperties: false
      properties:
        readyAt: { type: string, format: date-time }
        reason: { type: string, minLength: 1, maxLength: 500 }

    Dashboard:
      type: object
      required:
        - openRequestCount
        - pendingQuoteCount
        - activeJobCount
        - dropOffsToday
        - collectionsToday
      properties:
        openRequestCount: { type: integer, description: Counting stops at 100. }
        pendingQuoteCount: { type: integer }
        activeJobCount: { type: integer }
        dropOffsToday: { type: array, items: { $ref: '#/components/schemas/Job' } }
        collectionsToday: { type: array, items: { $ref: '#/components/schemas/Job' } }

    ThreadKind:
      type: string
      enum: [job, general]

    Message:
      type: object
      required:
        - id
        - threadId
        - senderId
        - senderRole
        - clientId
        - sequence
        - body
        - photoUrl
        - sentAt
        - readAt
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        senderRole: { $ref: '#/components/schemas/Role' }
        clientId: { type: string }
        sequence: { type: integer }
        body: { type: string }
        photoUrl: { type: string, nullable: true }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }

    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }

    MessageInput:
      type: object
      description: 'The payload of the `message:send` socket event. It has a body, a photo or both.'
      required: [threadId, clientId]
      additionalProperties: false
      properties:
        threadId: { type: string, format: uuid }
        clientId: { type: string, minLength: 1, maxLength: 64 }
        body: { type: string, maxLength: 2000, nullable: true }
        photoUrl:
          type: string
          minLength: 1
          maxLength: 100
          description: 'A `url` from `POST /uploads`.'
          nullable: true

    MessageReadInput:
      type: object
      description: 'The payload of the `message:read` socket event. Without `sequence` it covers the whole thread.'
      required: [threadId]
      additionalProperties: false
      properties:
        threadId: { type: string, format: uuid }
        sequence: { type: integer, minimum: 0, maximum: 2000000000 }

    MessageReadEvent:
      type: object
      description: 'The `message:read` socket event: `readerRole` has read the messages up to `sequence`.'
      required: [threadId, readerRole, sequence, readAt]
      properties:
        threadId: { type: string, format: uuid }
        readerRole: { $ref: '#/components/schemas/Role' }
        sequence: { type: integer }
        readAt: { type: string, format: date-time }

    MessageAck:
      type: object
      description: The acknowledgement of a socket event.
      properties:
        message: { $ref: '#/components/schemas/Message' }
        error: { $ref: '#/components/schemas/ErrorResponse' }

    Thread:
      type: object
      required:
        - id
        - kind
        - requestId
        - jobId
        - motoristId
        - workshopId
        - otherPartyName
        - categoryName
        - lastMessageAt
        - unreadCount
        - otherPartyReadSequence
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ThreadKind' }
        requestId: { type: string, format: uuid, nullable: true }
        jobId: { type: string, format: uuid, nullable: true }
        motoristId: { type: string, format: uuid }
        workshopId: { type: string, format: uuid }
        otherPartyName: { type: string }
        vehicle: { $ref: '#/components/schemas/VehicleSnapshot' }
        categoryName: { type: string, nullable: true }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time }
        unreadCount: { type: integer }
        otherPartyReadSequence: { type: integer }

    ThreadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string, nullable: true }

    ThreadInput:
      type: object
      description: 'A motorist names `workshopId`, with `requestId` for a job thread. A workshop names `requestId`.'
      additionalProperties: false
      properties:
        workshopId: { type: string, format: uuid }
        requestId: { type: string, format: uuid }

    UnreadCounts:
      type: object
      description: Unread messages by thread kind.
      required: [job, general]
      properties:
        job: { type: integer }
        general: { type: integer }

    Upload:
      type: object
      required: [url]
      properties:
        url: { type: string, description: A path on this server. }

    UploadSize:
      type: string
      enum: [full, thumbnail]

    SubjectType:
      type: string
      enum: [request, job, thread, vehicle, open_requests, workshop]

    Notification:
      type: object
      description: "A push's `data` holds `notificationId`, `subjectType` and `subjectId`."
      required: [id, kind, title, body, subjectType, subjectId, createdAt, readAt]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string }
        title: { type: string }
        body: { type: string }
        subjectType: { $ref: '#/components/schemas/SubjectType' }
        subjectId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }

    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }

    NotificationReadInput:
      type: object
      description: 'Without `ids`, every notification is marked read.'
      additionalProperties: false
      properties:
        ids: { type: array, items: { type: string, format: uuid }, maxItems: 100 }

    ReportSubjectType:
      type: string
      enum: [message, request, review, workshop]

    ReportReason:
      type: string
      enum: [spam, abuse, scam, other]

    Report:
      type: object
      required: [id, subjectType, subjectId, reason, createdAt]
      properties:
        id: { type: string, format: uuid }
        subjectType: { $ref: '#/components/schemas/ReportSubjectType' }
        subjectId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        createdAt: { type: string, format: date-time }

    ReportInput:
      type: object
      description: Reporting the same subject again updates the earlier report.
      required: [subjectType, subjectId, reason]
      additionalProperties: false
      properties:
        subjectType: { $ref: '#/components/schemas/ReportSubjectType' }
        subjectId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 500 }

    Block:
      type: object
      description: "A block that the caller's side made. `name` is the blocked party's."
      required: [id, motoristId, workshopId, name, createdAt]
      properties:
        id: { type: string, format: uuid }
        motoristId: { type: string, format: uuid }
        workshopId: { type: string, format: uuid }
        name: { type: string }
        createdAt: { type: string, format: date-time }

    BlockPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { type: string, nullable: true }

    BlockInput:
      type: object
      description: A motorist names a workshop. A workshop names a motorist with whom it shares a thread.
      required: [partyId]
      additionalProperties: false
      properties:
        partyId: { type: string, format: uuid }

    IdentityStartInput:
      type: object
      additionalProperties: false
      properties:
        returnUrl:
          type: string
          minLength: 1
          maxLength: 300
          description: The link that returns to the app. It must be one that the server allows.

    IdentityStart:
      type: object
      required: [url]
      properties:
        url: { type: string }

    ImportedVehicle:
      type: object
      required: [plate, make, model, year, roadTaxExpiry, isExisting]
      properties:
        plate: { type: string }
        make: { type: string, nullable: true }
        model: { type: string, nullable: true }
        year: { type: integer, nullable: true }
        roadTaxExpiry: { type: string, format: date, nullable: true }
        isExisting: { type: boolean, description: True when the motorist already has this plate. }

    IdentityResult:
      type: object
      required: [licenceClass, licenceValidity, vehicles]
      properties:
        licenceClass: { type: string, nullable: true }
        licenceValidity: { type: string, nullable: true }
        vehicles: { type: array, items: { $ref: '#/components/schemas/ImportedVehicle' } }

    IdentityConfirmationInput:
      type: object
      required: [code, plates, includeLicence]
      additionalProperties: false
      properties:
        code: { type: string, minLength: 1, maxLength: 100 }
        plates: { type: array, items: { type: string, minLength: 1, maxLength: 30 }, maxItems: 50 }
        includeLicence: { type: boolean }
