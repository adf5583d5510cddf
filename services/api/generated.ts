import { baseApi as api } from "./base";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/readyz` }),
    }),
    getCatalog: build.query<GetCatalogApiResponse, GetCatalogApiArg>({
      query: () => ({ url: `/catalog` }),
    }),
    listHotlines: build.query<ListHotlinesApiResponse, ListHotlinesApiArg>({
      query: () => ({ url: `/hotlines` }),
    }),
    listArticles: build.query<ListArticlesApiResponse, ListArticlesApiArg>({
      query: (queryArg) => ({
        url: `/articles`,
        params: {
          category: queryArg.category,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getArticle: build.query<GetArticleApiResponse, GetArticleApiArg>({
      query: (queryArg) => ({
        url: `/articles/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    requestSignInCode: build.mutation<
      RequestSignInCodeApiResponse,
      RequestSignInCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/request-code`,
        method: "POST",
        body: queryArg.contactInput,
      }),
    }),
    verifySignInCode: build.mutation<
      VerifySignInCodeApiResponse,
      VerifySignInCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.codeInput,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    signOutOtherDevices: build.mutation<
      SignOutOtherDevicesApiResponse,
      SignOutOtherDevicesApiArg
    >({
      query: () => ({ url: `/auth/sign-out-others`, method: "POST" }),
    }),
    registerUser: build.mutation<RegisterUserApiResponse, RegisterUserApiArg>({
      query: (queryArg) => ({
        url: `/me/registration`,
        method: "POST",
        body: queryArg.registrationInput,
      }),
    }),
    getCurrentUser: build.query<
      GetCurrentUserApiResponse,
      GetCurrentUserApiArg
    >({
      query: () => ({ url: `/me` }),
    }),
    updateCurrentUser: build.mutation<
      UpdateCurrentUserApiResponse,
      UpdateCurrentUserApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PUT",
        body: queryArg.userInput,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    requestContactCode: build.mutation<
      RequestContactCodeApiResponse,
      RequestContactCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/me/contact/request-code`,
        method: "POST",
        body: queryArg.contactInput,
      }),
    }),
    verifyContactCode: build.mutation<
      VerifyContactCodeApiResponse,
      VerifyContactCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/me/contact/verify`,
        method: "POST",
        body: queryArg.codeInput,
      }),
    }),
    setPushToken: build.mutation<SetPushTokenApiResponse, SetPushTokenApiArg>({
      query: (queryArg) => ({
        url: `/me/push-token`,
        method: "PUT",
        body: queryArg.pushTokenInput,
      }),
    }),
    getDriverProfile: build.query<
      GetDriverProfileApiResponse,
      GetDriverProfileApiArg
    >({
      query: () => ({ url: `/me/driver-profile` }),
    }),
    updateDriverProfile: build.mutation<
      UpdateDriverProfileApiResponse,
      UpdateDriverProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/me/driver-profile`,
        method: "PUT",
        body: queryArg.driverProfileInput,
      }),
    }),
    deleteDriverProfile: build.mutation<
      DeleteDriverProfileApiResponse,
      DeleteDriverProfileApiArg
    >({
      query: () => ({ url: `/me/driver-profile`, method: "DELETE" }),
    }),
    listVehicles: build.query<ListVehiclesApiResponse, ListVehiclesApiArg>({
      query: () => ({ url: `/vehicles` }),
    }),
    createVehicle: build.mutation<
      CreateVehicleApiResponse,
      CreateVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles`,
        method: "POST",
        body: queryArg.vehicleInput,
      }),
    }),
    getVehicle: build.query<GetVehicleApiResponse, GetVehicleApiArg>({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateVehicle: build.mutation<
      UpdateVehicleApiResponse,
      UpdateVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.vehicleInput,
      }),
    }),
    deleteVehicle: build.mutation<
      DeleteVehicleApiResponse,
      DeleteVehicleApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listServiceRecords: build.query<
      ListServiceRecordsApiResponse,
      ListServiceRecordsApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/service-records`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createServiceRecord: build.mutation<
      CreateServiceRecordApiResponse,
      CreateServiceRecordApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicles/${encodeURIComponent(String(queryArg.id))}/service-records`,
        method: "POST",
        body: queryArg.serviceRecordInput,
      }),
    }),
    getServiceRecord: build.query<
      GetServiceRecordApiResponse,
      GetServiceRecordApiArg
    >({
      query: (queryArg) => ({
        url: `/service-records/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateServiceRecord: build.mutation<
      UpdateServiceRecordApiResponse,
      UpdateServiceRecordApiArg
    >({
      query: (queryArg) => ({
        url: `/service-records/${encodeURIComponent(String(queryArg.id))}`,
        method: "PUT",
        body: queryArg.serviceRecordInput,
      }),
    }),
    deleteServiceRecord: build.mutation<
      DeleteServiceRecordApiResponse,
      DeleteServiceRecordApiArg
    >({
      query: (queryArg) => ({
        url: `/service-records/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    listRequests: build.query<ListRequestsApiResponse, ListRequestsApiArg>({
      query: (queryArg) => ({
        url: `/requests`,
        params: {
          group: queryArg.group,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createRequest: build.mutation<
      CreateRequestApiResponse,
      CreateRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests`,
        method: "POST",
        body: queryArg.requestInput,
      }),
    }),
    getRequest: build.query<GetRequestApiResponse, GetRequestApiArg>({
      query: (queryArg) => ({
        url: `/requests/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    cancelRequest: build.mutation<
      CancelRequestApiResponse,
      CancelRequestApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${encodeURIComponent(String(queryArg.id))}/cancel`,
        method: "POST",
      }),
    }),
    listOpenRequests: build.query<
      ListOpenRequestsApiResponse,
      ListOpenRequestsApiArg
    >({
      query: (queryArg) => ({
        url: `/open-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listRequestQuotes: build.query<
      ListRequestQuotesApiResponse,
      ListRequestQuotesApiArg
    >({
      query: (queryArg) => ({
        url: `/requests/${encodeURIComponent(String(queryArg.id))}/quotes`,
      }),
    }),
    createQuote: build.mutation<CreateQuoteApiResponse, CreateQuoteApiArg>({
      query: (queryArg) => ({
        url: `/requests/${encodeURIComponent(String(queryArg.id))}/quotes`,
        method: "POST",
        body: queryArg.quoteInput,
      }),
    }),
    listWorkshopQuotes: build.query<
      ListWorkshopQuotesApiResponse,
      ListWorkshopQuotesApiArg
    >({
      query: (queryArg) => ({
        url: `/quotes`,
        params: {
          status: queryArg.status,
          category: queryArg.category,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    withdrawQuote: build.mutation<
      WithdrawQuoteApiResponse,
      WithdrawQuoteApiArg
    >({
      query: (queryArg) => ({
        url: `/quotes/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: "POST",
      }),
    }),
    acceptQuote: build.mutation<AcceptQuoteApiResponse, AcceptQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes/${encodeURIComponent(String(queryArg.id))}/accept`,
        method: "POST",
        body: queryArg.dropOffInput,
      }),
    }),
    listJobs: build.query<ListJobsApiResponse, ListJobsApiArg>({
      query: (queryArg) => ({
        url: `/jobs`,
        params: {
          group: queryArg.group,
          status: queryArg.status,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getJob: build.query<GetJobApiResponse, GetJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    moveJob: build.mutation<MoveJobApiResponse, MoveJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/status`,
        method: "POST",
        body: queryArg.jobStatusInput,
      }),
    }),
    setJobDropOff: build.mutation<
      SetJobDropOffApiResponse,
      SetJobDropOffApiArg
    >({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/drop-off`,
        method: "PUT",
        body: queryArg.dropOffInput,
      }),
    }),
    reportJobDelay: build.mutation<
      ReportJobDelayApiResponse,
      ReportJobDelayApiArg
    >({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/delay`,
        method: "POST",
        body: queryArg.delayInput,
      }),
    }),
    rateJob: build.mutation<RateJobApiResponse, RateJobApiArg>({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/rating`,
        method: "POST",
        body: queryArg.ratingInput,
      }),
    }),
    createChangeOrder: build.mutation<
      CreateChangeOrderApiResponse,
      CreateChangeOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/change-orders`,
        method: "POST",
        body: queryArg.changeOrderInput,
      }),
    }),
    approveChangeOrder: build.mutation<
      ApproveChangeOrderApiResponse,
      ApproveChangeOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/change-orders/${encodeURIComponent(String(queryArg.id))}/approve`,
        method: "POST",
      }),
    }),
    declineChangeOrder: build.mutation<
      DeclineChangeOrderApiResponse,
      DeclineChangeOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/change-orders/${encodeURIComponent(String(queryArg.id))}/decline`,
        method: "POST",
      }),
    }),
    withdrawChangeOrder: build.mutation<
      WithdrawChangeOrderApiResponse,
      WithdrawChangeOrderApiArg
    >({
      query: (queryArg) => ({
        url: `/change-orders/${encodeURIComponent(String(queryArg.id))}/withdraw`,
        method: "POST",
      }),
    }),
    getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
      query: () => ({ url: `/dashboard` }),
    }),
    getOwnWorkshop: build.query<
      GetOwnWorkshopApiResponse,
      GetOwnWorkshopApiArg
    >({
      query: () => ({ url: `/me/workshop` }),
    }),
    saveOwnWorkshop: build.mutation<
      SaveOwnWorkshopApiResponse,
      SaveOwnWorkshopApiArg
    >({
      query: (queryArg) => ({
        url: `/me/workshop`,
        method: "PUT",
        body: queryArg.workshopInput,
      }),
    }),
    listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
      query: () => ({ url: `/me/workshop/staff` }),
    }),
    removeStaffMember: build.mutation<
      RemoveStaffMemberApiResponse,
      RemoveStaffMemberApiArg
    >({
      query: (queryArg) => ({
        url: `/me/workshop/staff/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    createInvitation: build.mutation<
      CreateInvitationApiResponse,
      CreateInvitationApiArg
    >({
      query: () => ({ url: `/me/workshop/invitations`, method: "POST" }),
    }),
    joinWorkshop: build.mutation<JoinWorkshopApiResponse, JoinWorkshopApiArg>({
      query: (queryArg) => ({
        url: `/me/workshop/join`,
        method: "POST",
        body: queryArg.invitationInput,
      }),
    }),
    listWorkshops: build.query<ListWorkshopsApiResponse, ListWorkshopsApiArg>({
      query: (queryArg) => ({
        url: `/workshops`,
        params: {
          search: queryArg.search,
          service: queryArg.service,
          sort: queryArg.sort,
          lat: queryArg.lat,
          lng: queryArg.lng,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getWorkshop: build.query<GetWorkshopApiResponse, GetWorkshopApiArg>({
      query: (queryArg) => ({
        url: `/workshops/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
      query: (queryArg) => ({
        url: `/workshops/${encodeURIComponent(String(queryArg.id))}/reviews`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    replyToReview: build.mutation<
      ReplyToReviewApiResponse,
      ReplyToReviewApiArg
    >({
      query: (queryArg) => ({
        url: `/reviews/${encodeURIComponent(String(queryArg.id))}/reply`,
        method: "POST",
        body: queryArg.reviewReplyInput,
      }),
    }),
    listFavourites: build.query<
      ListFavouritesApiResponse,
      ListFavouritesApiArg
    >({
      query: (queryArg) => ({
        url: `/favourites`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>({
      query: (queryArg) => ({
        url: `/favourites/${encodeURIComponent(String(queryArg.workshopId))}`,
        method: "PUT",
      }),
    }),
    removeFavourite: build.mutation<
      RemoveFavouriteApiResponse,
      RemoveFavouriteApiArg
    >({
      query: (queryArg) => ({
        url: `/favourites/${encodeURIComponent(String(queryArg.workshopId))}`,
        method: "DELETE",
      }),
    }),
    listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
      query: (queryArg) => ({
        url: `/threads`,
        params: {
          kind: queryArg.kind,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    openThread: build.mutation<OpenThreadApiResponse, OpenThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads`,
        method: "POST",
        body: queryArg.threadInput,
      }),
    }),
    getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/threads/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          afterSequence: queryArg.afterSequence,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getUnreadCounts: build.query<
      GetUnreadCountsApiResponse,
      GetUnreadCountsApiArg
    >({
      query: () => ({ url: `/unread-counts` }),
    }),
    createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>({
      query: (queryArg) => ({
        url: `/uploads`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getUpload: build.query<GetUploadApiResponse, GetUploadApiArg>({
      query: (queryArg) => ({
        url: `/uploads/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read`,
        method: "POST",
        body: queryArg.notificationReadInput,
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: "POST",
        body: queryArg.reportInput,
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({ url: `/blocks` }),
    }),
    createBlock: build.mutation<CreateBlockApiResponse, CreateBlockApiArg>({
      query: (queryArg) => ({
        url: `/blocks`,
        method: "POST",
        body: queryArg.blockInput,
      }),
    }),
    deleteBlock: build.mutation<DeleteBlockApiResponse, DeleteBlockApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    startIdentityImport: build.mutation<
      StartIdentityImportApiResponse,
      StartIdentityImportApiArg
    >({
      query: (queryArg) => ({
        url: `/identity/start`,
        method: "POST",
        body: queryArg.identityStartInput,
      }),
    }),
    completeIdentityAuthorization: build.query<
      CompleteIdentityAuthorizationApiResponse,
      CompleteIdentityAuthorizationApiArg
    >({
      query: (queryArg) => ({
        url: `/identity/callback`,
        params: {
          state: queryArg.state,
          code: queryArg.code,
          error: queryArg.error,
        },
      }),
    }),
    getIdentityKeys: build.query<
      GetIdentityKeysApiResponse,
      GetIdentityKeysApiArg
    >({
      query: () => ({ url: `/identity/keys` }),
    }),
    getIdentityResult: build.query<
      GetIdentityResultApiResponse,
      GetIdentityResultApiArg
    >({
      query: (queryArg) => ({
        url: `/identity/result`,
        params: {
          code: queryArg.code,
        },
      }),
    }),
    confirmIdentityImport: build.mutation<
      ConfirmIdentityImportApiResponse,
      ConfirmIdentityImportApiArg
    >({
      query: (queryArg) => ({
        url: `/identity/confirm`,
        method: "POST",
        body: queryArg.identityConfirmationInput,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = unknown;
export type GetReadinessApiArg = void;
export type GetCatalogApiResponse = /** status 200 OK */ Catalog;
export type GetCatalogApiArg = void;
export type ListHotlinesApiResponse = /** status 200 OK */ HotlinePage;
export type ListHotlinesApiArg = void;
export type ListArticlesApiResponse = /** status 200 OK */ ArticlePage;
export type ListArticlesApiArg = {
  category?: ArticleCategory;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type GetArticleApiResponse = /** status 200 OK */ Article;
export type GetArticleApiArg = {
  id: string;
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  contactInput: ContactInput;
};
export type VerifySignInCodeApiResponse = /** status 200 OK */ Session;
export type VerifySignInCodeApiArg = {
  codeInput: CodeInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type RegisterUserApiResponse = /** status 200 OK */ User;
export type RegisterUserApiArg = {
  registrationInput: RegistrationInput;
};
export type GetCurrentUserApiResponse = /** status 200 OK */ User;
export type GetCurrentUserApiArg = void;
export type UpdateCurrentUserApiResponse = /** status 200 OK */ User;
export type UpdateCurrentUserApiArg = {
  userInput: UserInput;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type RequestContactCodeApiResponse = unknown;
export type RequestContactCodeApiArg = {
  contactInput: ContactInput;
};
export type VerifyContactCodeApiResponse = /** status 200 OK */ User;
export type VerifyContactCodeApiArg = {
  codeInput: CodeInput;
};
export type SetPushTokenApiResponse = unknown;
export type SetPushTokenApiArg = {
  pushTokenInput: PushTokenInput;
};
export type GetDriverProfileApiResponse = /** status 200 OK */ DriverProfile;
export type GetDriverProfileApiArg = void;
export type UpdateDriverProfileApiResponse = /** status 200 OK */ DriverProfile;
export type UpdateDriverProfileApiArg = {
  driverProfileInput: DriverProfileInput;
};
export type DeleteDriverProfileApiResponse = unknown;
export type DeleteDriverProfileApiArg = void;
export type ListVehiclesApiResponse = /** status 200 OK */ VehiclePage;
export type ListVehiclesApiArg = void;
export type CreateVehicleApiResponse = /** status 201 Created */ Vehicle;
export type CreateVehicleApiArg = {
  vehicleInput: VehicleInput;
};
export type GetVehicleApiResponse = /** status 200 OK */ Vehicle;
export type GetVehicleApiArg = {
  id: string;
};
export type UpdateVehicleApiResponse = /** status 200 OK */ Vehicle;
export type UpdateVehicleApiArg = {
  id: string;
  vehicleInput: VehicleInput;
};
export type DeleteVehicleApiResponse = unknown;
export type DeleteVehicleApiArg = {
  id: string;
};
export type ListServiceRecordsApiResponse =
  /** status 200 OK */ ServiceRecordPage;
export type ListServiceRecordsApiArg = {
  id: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type CreateServiceRecordApiResponse =
  /** status 201 Created */ ServiceRecord;
export type CreateServiceRecordApiArg = {
  id: string;
  serviceRecordInput: ServiceRecordInput;
};
export type GetServiceRecordApiResponse = /** status 200 OK */ ServiceRecord;
export type GetServiceRecordApiArg = {
  id: string;
};
export type UpdateServiceRecordApiResponse = /** status 200 OK */ ServiceRecord;
export type UpdateServiceRecordApiArg = {
  id: string;
  serviceRecordInput: ServiceRecordInput;
};
export type DeleteServiceRecordApiResponse = unknown;
export type DeleteServiceRecordApiArg = {
  id: string;
};
export type ListRequestsApiResponse = /** status 200 OK */ RepairRequestPage;
export type ListRequestsApiArg = {
  group?: RequestGroup;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type CreateRequestApiResponse = /** status 201 Created */ RepairRequest;
export type CreateRequestApiArg = {
  requestInput: RequestInput;
};
export type GetRequestApiResponse = /** status 200 OK */ RepairRequest;
export type GetRequestApiArg = {
  id: string;
};
export type CancelRequestApiResponse = /** status 200 OK */ RepairRequest;
export type CancelRequestApiArg = {
  id: string;
};
export type ListOpenRequestsApiResponse =
  /** status 200 OK */ RepairRequestPage;
export type ListOpenRequestsApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type ListRequestQuotesApiResponse = /** status 200 OK */ QuotePage;
export type ListRequestQuotesApiArg = {
  id: string;
};
export type CreateQuoteApiResponse = /** status 201 Created */ Quote;
export type CreateQuoteApiArg = {
  id: string;
  quoteInput: QuoteInput;
};
export type ListWorkshopQuotesApiResponse = /** status 200 OK */ QuotePage;
export type ListWorkshopQuotesApiArg = {
  status?: QuoteStatus;
  category?: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type WithdrawQuoteApiResponse = /** status 200 OK */ Quote;
export type WithdrawQuoteApiArg = {
  id: string;
};
export type AcceptQuoteApiResponse = /** status 200 OK */ Job;
export type AcceptQuoteApiArg = {
  id: string;
  dropOffInput: DropOffInput;
};
export type ListJobsApiResponse = /** status 200 OK */ JobPage;
export type ListJobsApiArg = {
  group?: JobGroup;
  status?: JobStatus;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type GetJobApiResponse = /** status 200 OK */ Job;
export type GetJobApiArg = {
  id: string;
};
export type MoveJobApiResponse = /** status 200 OK */ Job;
export type MoveJobApiArg = {
  id: string;
  jobStatusInput: JobStatusInput;
};
export type SetJobDropOffApiResponse = /** status 200 OK */ Job;
export type SetJobDropOffApiArg = {
  id: string;
  dropOffInput: DropOffInput;
};
export type ReportJobDelayApiResponse = /** status 200 OK */ Job;
export type ReportJobDelayApiArg = {
  id: string;
  delayInput: DelayInput;
};
export type RateJobApiResponse = /** status 201 Created */ Rating;
export type RateJobApiArg = {
  id: string;
  ratingInput: RatingInput;
};
export type CreateChangeOrderApiResponse =
  /** status 201 Created */ ChangeOrder;
export type CreateChangeOrderApiArg = {
  id: string;
  changeOrderInput: ChangeOrderInput;
};
export type ApproveChangeOrderApiResponse = /** status 200 OK */ ChangeOrder;
export type ApproveChangeOrderApiArg = {
  id: string;
};
export type DeclineChangeOrderApiResponse = /** status 200 OK */ ChangeOrder;
export type DeclineChangeOrderApiArg = {
  id: string;
};
export type WithdrawChangeOrderApiResponse = /** status 200 OK */ ChangeOrder;
export type WithdrawChangeOrderApiArg = {
  id: string;
};
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = void;
export type GetOwnWorkshopApiResponse = /** status 200 OK */ Workshop;
export type GetOwnWorkshopApiArg = void;
export type SaveOwnWorkshopApiResponse = /** status 200 OK */ Workshop;
export type SaveOwnWorkshopApiArg = {
  workshopInput: WorkshopInput;
};
export type ListStaffApiResponse = /** status 200 OK */ StaffMemberPage;
export type ListStaffApiArg = void;
export type RemoveStaffMemberApiResponse = unknown;
export type RemoveStaffMemberApiArg = {
  id: string;
};
export type CreateInvitationApiResponse = /** status 201 Created */ Invitation;
export type CreateInvitationApiArg = void;
export type JoinWorkshopApiResponse = /** status 200 OK */ Workshop;
export type JoinWorkshopApiArg = {
  invitationInput: InvitationInput;
};
export type ListWorkshopsApiResponse = /** status 200 OK */ WorkshopPage;
export type ListWorkshopsApiArg = {
  search?: string;
  service?: string;
  sort?: WorkshopSort;
  lat?: number;
  lng?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type GetWorkshopApiResponse = /** status 200 OK */ Workshop;
export type GetWorkshopApiArg = {
  id: string;
};
export type ListReviewsApiResponse = /** status 200 OK */ ReviewPage;
export type ListReviewsApiArg = {
  id: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type ReplyToReviewApiResponse = /** status 200 OK */ Review;
export type ReplyToReviewApiArg = {
  id: string;
  reviewReplyInput: ReviewReplyInput;
};
export type ListFavouritesApiResponse = /** status 200 OK */ WorkshopPage;
export type ListFavouritesApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type AddFavouriteApiResponse = unknown;
export type AddFavouriteApiArg = {
  workshopId: string;
};
export type RemoveFavouriteApiResponse = unknown;
export type RemoveFavouriteApiArg = {
  workshopId: string;
};
export type ListThreadsApiResponse = /** status 200 OK */ ThreadPage;
export type ListThreadsApiArg = {
  kind?: ThreadKind;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type OpenThreadApiResponse = /** status 201 Created */ Thread;
export type OpenThreadApiArg = {
  threadInput: ThreadInput;
};
export type GetThreadApiResponse = /** status 200 OK */ Thread;
export type GetThreadApiArg = {
  id: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  afterSequence?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type GetUnreadCountsApiResponse = /** status 200 OK */ UnreadCounts;
export type GetUnreadCountsApiArg = void;
export type CreateUploadApiResponse = /** status 201 Created */ Upload;
export type CreateUploadApiArg = {
  body: {
    file: Blob;
  };
};
export type GetUploadApiResponse = /** status 200 OK */ Blob;
export type GetUploadApiArg = {
  id: string;
  size?: UploadSize;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ NotificationPage;
export type ListNotificationsApiArg = {
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Page size; 30 when omitted. */
  limit?: number;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationReadInput: NotificationReadInput;
};
export type CreateReportApiResponse = /** status 201 Created */ Report;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type ListBlocksApiResponse = /** status 200 OK */ BlockPage;
export type ListBlocksApiArg = void;
export type CreateBlockApiResponse = /** status 201 Created */ Block;
export type CreateBlockApiArg = {
  blockInput: BlockInput;
};
export type DeleteBlockApiResponse = unknown;
export type DeleteBlockApiArg = {
  id: string;
};
export type StartIdentityImportApiResponse = /** status 200 OK */ IdentityStart;
export type StartIdentityImportApiArg = {
  identityStartInput: IdentityStartInput;
};
export type CompleteIdentityAuthorizationApiResponse = unknown;
export type CompleteIdentityAuthorizationApiArg = {
  state?: string;
  code?: string;
  error?: string;
};
export type GetIdentityKeysApiResponse = /** status 200 OK */ {
  [key: string]: unknown;
};
export type GetIdentityKeysApiArg = void;
export type GetIdentityResultApiResponse = /** status 200 OK */ IdentityResult;
export type GetIdentityResultApiArg = {
  code: string;
};
export type ConfirmIdentityImportApiResponse = unknown;
export type ConfirmIdentityImportApiArg = {
  identityConfirmationInput: IdentityConfirmationInput;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type Area = {
  id: string;
  name: string;
  region: string;
  lat: number;
  lng: number;
  /** Other names that a search matches. */
  aliases: string[];
};
export type CatalogEntry = {
  id: string;
  name: string;
};
export type Providers = {
  sms: boolean;
  push: boolean;
  identity: boolean;
};
export type Catalog = {
  areas: Area[];
  categories: CatalogEntry[];
  services: CatalogEntry[];
  providers: Providers;
};
export type HotlineGroup =
  "emergency" | "insurance" | "towing" | "tyres" | "valet";
export type Hotline = {
  id: string;
  group: HotlineGroup;
  label: string;
  number: string;
  note: string | null;
  sortOrder: number;
};
export type HotlinePage = {
  items: Hotline[];
  nextCursor: string | null;
};
export type ArticleCategory = "advice" | "news" | "qa";
export type Article = {
  id: string;
  category: ArticleCategory;
  title: string;
  summary: string;
  /** Markdown with no raw HTML. */
  body: string;
  coverUrl: string | null;
  publishedAt: string;
};
export type ArticlePage = {
  items: Article[];
  nextCursor: string | null;
};
export type ContactInput = {
  /** An e-mail address or a Singapore mobile number, in any usual spelling. */
  contact: string;
};
export type Role = "motorist" | "workshop";
export type User = {
  id: string;
  role?: Role;
  displayName: string;
  email: string | null;
  phone: string | null;
  workshopId: string | null;
  isWorkshopOwner: boolean;
  notifyNewRequests: boolean;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
};
export type CodeInput = {
  /** An e-mail address or a Singapore mobile number, in any usual spelling. */
  contact: string;
  /** Six digits. Whitespace is ignored. */
  code: string;
};
export type RegistrationInput = {
  role: Role;
  displayName: string;
};
export type UserInput = {
  displayName: string;
  notifyNewRequests?: boolean;
};
export type PushPlatform = "ios" | "android";
export type PushTokenInput = {
  token: string;
  platform: PushPlatform;
};
export type DriverProfile = {
  licenceClass: string | null;
  licenceValidity: string | null;
  importedAt: string | null;
};
export type DriverProfileInput = {
  licenceClass?: string | null;
  licenceValidity?: string | null;
};
export type VehicleSource = "manual" | "national_id";
export type Vehicle = {
  id: string;
  plate: string;
  make: string | null;
  model: string | null;
  year: number | null;
  mileageKm: number | null;
  roadTaxExpiry: string | null;
  insuranceExpiry: string | null;
  remindRoadTax: boolean;
  remindInsurance: boolean;
  source: VehicleSource;
};
export type VehiclePage = {
  items: Vehicle[];
  nextCursor: string | null;
};
export type VehicleInput = {
  /** Client-generated. Repeating it returns the existing row. */
  id?: string;
  plate: string;
  make?: string | null;
  model?: string | null;
  year?: number | null;
  mileageKm?: number | null;
  roadTaxExpiry?: string | null;
  insuranceExpiry?: string | null;
  remindRoadTax?: boolean;
  remindInsurance?: boolean;
};
export type ServiceRecord = {
  id: string;
  vehicleId: string;
  jobId: string | null;
  workshopId: string | null;
  date: string;
  workshopName: string;
  workDone: string;
  priceCents: number | null;
  mileageKm: number | null;
  warrantyUntil: string | null;
};
export type ServiceRecordPage = {
  items: ServiceRecord[];
  nextCursor: string | null;
  /** Total price of the records dated in the last 12 months. */
  yearSpendCents: number;
};
export type ServiceRecordInput = {
  /** Client-generated. Repeating it returns the existing row. */
  id?: string;
  date: string;
  workshopName?: string;
  workDone: string;
  priceCents?: number | null;
  mileageKm?: number | null;
};
export type RequestStatus = "open" | "accepted" | "cancelled" | "expired";
export type VehicleSnapshot = {
  plate: string | null;
  make: string | null;
  model: string | null;
  year: number | null;
  mileageKm: number | null;
};
export type JobStatus =
  "booked" | "in_progress" | "ready" | "collected" | "cancelled";
export type JobReference = {
  id: string;
  status: JobStatus;
  workshopName: string;
  agreedTotalCents: number;
};
export type WorkshopSummary = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  /** Null until the first rating. */
  ratingAvg: number | null;
  ratingCount: number;
};
export type QuoteStatus = "pending" | "accepted" | "declined" | "withdrawn";
export type PriceBreakdown = {
  partsCents: number;
  labourCents: number;
  feesCents: number;
};
export type PartsGrade = "genuine" | "oem" | "aftermarket" | "used";
export type QuotedRequest = {
  category: string;
  categoryName: string;
  description: string;
  areaName: string;
  vehicle: VehicleSnapshot;
  jobId: string | null;
};
export type Quote = {
  id: string;
  requestId: string;
  workshopId: string;
  workshop: WorkshopSummary;
  priceCents: number;
  estHours: number;
  note: string;
  validUntil: string;
  status: QuoteStatus;
  /** True for a pending quote past `validUntil`. */
  isExpired: boolean;
  breakdown?: PriceBreakdown;
  partsGrade?: PartsGrade;
  warrantyMonths: number | null;
  earliestDropOffDate: string | null;
  request?: QuotedRequest;
  createdAt: string;
};
export type RepairRequest = {
  id: string;
  status: RequestStatus;
  vehicleId: string | null;
  vehicle: VehicleSnapshot;
  category: string;
  categoryName: string;
  description: string;
  photoUrls: string[];
  area: string;
  areaName: string;
  lat: number | null;
  lng: number | null;
  /** Acceptable quotes while open; afterwards, quotes that were not withdrawn. */
  quoteCount: number | null;
  lowestPriceCents: number | null;
  motoristName: string | null;
  job?: JobReference;
  ownQuote?: Quote;
  createdAt: string;
  expiresAt: string;
};
export type RepairRequestPage = {
  items: RepairRequest[];
  nextCursor: string | null;
};
export type RequestGroup = "open" | "active" | "closed";
export type RequestInput = {
  /** Client-generated. Repeating it returns the existing row. */
  id?: string;
  vehicleId: string;
  category: string;
  description: string;
  /** An area id, or `anywhere`. */
  area: string;
  photoUrls?: string[];
  lat?: number | null;
  lng?: number | null;
};
export type QuotePage = {
  items: Quote[];
  nextCursor: string | null;
};
export type QuoteInput = {
  /** Client-generated. Repeating it returns the existing row. */
  id?: string;
  priceCents: number;
  estHours: number;
  note?: string;
  /** Defaults to the request's expiry date. */
  validUntil?: string | null;
  breakdown?: PriceBreakdown;
  partsGrade?: PartsGrade;
  warrantyMonths?: number | null;
  earliestDropOffDate?: string | null;
};
export type OpeningHours = {
  /** ISO 8601: 1 is Monday. */
  weekday: number;
  opensAt: string;
  closesAt: string;
};
export type ChangeOrderStatus =
  "pending" | "approved" | "declined" | "withdrawn" | "lapsed";
export type ChangeOrder = {
  id: string;
  jobId: string;
  description: string;
  priceCents: number;
  extraHours: number;
  photoUrl: string | null;
  status: ChangeOrderStatus;
  createdAt: string;
};
export type JobMove = {
  status: JobStatus;
  actorRole: Role;
  movedAt: string;
};
export type Rating = {
  jobId: string;
  stars: number;
  comment: string | null;
  createdAt: string;
};
export type Job = {
  id: string;
  requestId: string;
  quoteId: string;
  workshopId: string;
  vehicleId: string | null;
  status: JobStatus;
  vehicle: VehicleSnapshot;
  category: string;
  categoryName: string;
  description: string;
  photoUrls: string[];
  workshop: WorkshopSummary;
  workshopPhone: string | null;
  workshopOpeningHours: OpeningHours[];
  motoristName: string | null;
  /** Present while the job is active. */
  motoristPhone: string | null;
  quotePriceCents: number;
  quoteNote: string;
  estHours: number;
  warrantyMonths: number | null;
  earliestDropOffDate: string | null;
  changeOrders: ChangeOrder[];
  /** The quote plus approved change orders. */
  agreedTotalCents: number;
  dropOffAt: string | null;
  /** The start plus quoted and approved hours. Null before the start. */
  estimatedReadyAt: string | null;
  /** The workshop's later estimate, explained by `delayReason`. */
  revisedReadyAt: string | null;
  delayReason: string | null;
  readyAt: string | null;
  collectedAt: string | null;
  finalPriceCents: number | null;
  workDone: string | null;
  /** The category and approved extra work; recorded when collection gives no `workDone`. */
  defaultWorkDone: string;
  mileageKm: number | null;
  cancelReason: string | null;
  timeline: JobMove[];
  rating?: Rating;
  createdAt: string;
};
export type DropOffInput = {
  /** Null leaves the time to be arranged in chat. */
  dropOffAt?: string | null;
};
export type JobPage = {
  items: Job[];
  nextCursor: string | null;
};
export type JobGroup = "active" | "closed";
export type JobStatusInput = {
  status: JobStatus;
  finalPriceCents?: number | null;
  workDone?: string | null;
  mileageKm?: number | null;
  reason?: string | null;
};
export type DelayInput = {
  readyAt: string;
  reason: string;
};
export type RatingInput = {
  stars: number;
  comment?: string | null;
};
export type ChangeOrderInput = {
  /** Client-generated. Repeating it returns the existing row. */
  id?: string;
  description: string;
  priceCents: number;
  extraHours?: number;
  /** A `url` from `POST /uploads`. */
  photoUrl?: string | null;
};
export type Dashboard = {
  /** Counting stops at 100. */
  openRequestCount: number;
  pendingQuoteCount: number;
  activeJobCount: number;
  dropOffsToday: Job[];
  collectionsToday: Job[];
};
export type TrackRecord = {
  jobCount: number;
  billedAsQuotedCount: number;
  onTimeCount: number;
};
export type Workshop = {
  id: string;
  name: string;
  address: string;
  lat: number;
  lng: number;
  services: string[];
  areas: string[];
  phone: string | null;
  /** Empty when the workshop has not stated its hours. */
  openingHours: OpeningHours[];
  ratingAvg: number | null;
  ratingCount: number;
  approved: boolean;
  isFavourite: boolean;
  /** Rating counts for 1 to 5 stars. */
  starCounts?: number[];
  trackRecord?: TrackRecord;
};
export type WorkshopInput = {
  name: string;
  address: string;
  lat: number;
  lng: number;
  services: string[];
  /** Defaults to every area. */
  areas?: string[];
  phone?: string | null;
  openingHours?: OpeningHours[];
};
export type StaffMember = {
  id: string;
  displayName: string;
  isOwner: boolean;
  joinedAt: string;
};
export type StaffMemberPage = {
  items: StaffMember[];
  nextCursor: string | null;
};
export type Invitation = {
  code: string;
  expiresAt: string;
};
export type InvitationInput = {
  code: string;
};
export type WorkshopPage = {
  items: Workshop[];
  nextCursor: string | null;
};
export type WorkshopSort = "rating" | "distance";
export type Review = {
  id: string;
  stars: number;
  comment: string | null;
  firstName: string | null;
  vehicleModel: string | null;
  categoryName: string;
  createdAt: string;
  reply: string | null;
  repliedAt: string | null;
};
export type ReviewPage = {
  items: Review[];
  nextCursor: string | null;
};
export type ReviewReplyInput = {
  reply: string;
};
export type ThreadKind = "job" | "general";
export type Message = {
  id: string;
  threadId: string;
  senderId: string;
  senderRole: Role;
  clientId: string;
  sequence: number;
  body: string;
  photoUrl: string | null;
  sentAt: string;
  readAt: string | null;
};
export type Thread = {
  id: string;
  kind: ThreadKind;
  requestId: string | null;
  jobId: string | null;
  motoristId: string;
  workshopId: string;
  otherPartyName: string;
  vehicle?: VehicleSnapshot;
  categoryName: string | null;
  lastMessage?: Message;
  lastMessageAt: string;
  unreadCount: number;
  otherPartyReadSequence: number;
};
export type ThreadPage = {
  items: Thread[];
  nextCursor: string | null;
};
export type ThreadInput = {
  workshopId?: string;
  requestId?: string;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type UnreadCounts = {
  job: number;
  general: number;
};
export type Upload = {
  /** A path on this server. */
  url: string;
};
export type UploadSize = "full" | "thumbnail";
export type SubjectType =
  "request" | "job" | "thread" | "vehicle" | "open_requests" | "workshop";
export type Notification = {
  id: string;
  kind: string;
  title: string;
  body: string;
  subjectType: SubjectType;
  subjectId: string | null;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: Notification[];
  nextCursor: string | null;
  unreadCount: number;
};
export type NotificationReadInput = {
  ids?: string[];
};
export type ReportSubjectType = "message" | "request" | "review" | "workshop";
export type ReportReason = "spam" | "abuse" | "scam" | "other";
export type Report = {
  id: string;
  subjectType: ReportSubjectType;
  subjectId: string;
  reason: ReportReason;
  createdAt: string;
};
export type ReportInput = {
  subjectType: ReportSubjectType;
  subjectId: string;
  reason: ReportReason;
  details?: string;
};
export type Block = {
  id: string;
  motoristId: string;
  workshopId: string;
  name: string;
  createdAt: string;
};
export type BlockPage = {
  items: Block[];
  nextCursor: string | null;
};
export type BlockInput = {
  partyId: string;
};
export type IdentityStart = {
  url: string;
};
export type IdentityStartInput = {
  /** The link that returns to the app. It must be one that the server allows. */
  returnUrl?: string;
};
export type ImportedVehicle = {
  plate: string;
  make: string | null;
  model: string | null;
  year: number | null;
  roadTaxExpiry: string | null;
  /** True when the motorist already has this plate. */
  isExisting: boolean;
};
export type IdentityResult = {
  licenceClass: string | null;
  licenceValidity: string | null;
  vehicles: ImportedVehicle[];
};
export type IdentityConfirmationInput = {
  code: string;
  plates: string[];
  includeLicence: boolean;
};
