openapi: 3.0.3
info:
  title: Hourbeam API
  version: 1.0.0
paths:
  /alert-recipients:
    get:
      operationId: alert_recipients_list
      description: The people whom a rule can name as recipients.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - alert-recipients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertRecipientList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alert-rules:
    get:
      operationId: alert_rules_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - alert-rules
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertRuleList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: alert_rules_create
      tags:
      - alert-rules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertRuleCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertRule'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alert-rules/{id}:
    patch:
      operationId: alert_rules_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alert-rules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAlertRuleUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertRule'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: alert_rules_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alert-rules
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts:
    get:
      operationId: alerts_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: type
        schema:
          type: string
          enum:
          - approaching_overtime
          - face_mismatch
          - late_clock_in
          - missed_clock_out
          - outside_fence_attempt
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/{id}:
    get:
      operationId: alerts_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/{id}/read:
    post:
      operationId: alerts_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/read-all:
    post:
      operationId: alerts_read_all_create
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /alerts/unread:
    get:
      operationId: alerts_unread_retrieve
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadAlerts'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: auth_code_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /companies:
    post:
      operationId: companies_create
      tags:
      - companies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompanyInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /company:
    get:
      operationId: company_retrieve
      tags:
      - company
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: company_partial_update
      tags:
      - company
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCompanySettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /correction-requests:
    get:
      operationId: correction_requests_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: entryId
        schema:
          type: string
          format: uuid
      - in: query
        name: isResolved
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - correction-requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCorrectionRequestList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: correction_requests_create
      tags:
      - correction-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionRequest'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /correction-requests/{id}/resolve:
    post:
      operationId: correction_requests_resolve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - correction-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionRequest'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cost-codes:
    get:
      operationId: cost_codes_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isActive
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - cost-codes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCostCodeList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: cost_codes_create
      tags:
      - cost-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CostCodeInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostCode'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cost-codes/{id}:
    patch:
      operationId: cost_codes_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cost-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCostCodeInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CostCode'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports:
    get:
      operationId: exports_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - failed
          - queued
          - sent
      - in: query
        name: target
        schema:
          type: string
          enum:
          - accounting
          - payroll
          - pm
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIntegrationExportList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: exports_create
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationExport'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/{id}:
    get:
      operationId: exports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationExport'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/{id}/file:
    get:
      operationId: exports_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exports/{id}/retry:
    post:
      operationId: exports_retry_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntegrationExport'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /face-profiles:
    get:
      operationId: face_profiles_list
      description: 'The templates that this user''s phone needs offline: their own
        and, for a foreman or above, their crews''.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - face-profiles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFaceTemplateList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: me_destroy
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nail-issues:
    get:
      operationId: nail_issues_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - open
          - resolved
      tags:
      - nail-issues
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNailIssueList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nail-issues/{id}:
    get:
      operationId: nail_issues_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - nail-issues
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NailIssue'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nail-reports:
    get:
      operationId: nail_reports_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - draft
          - submitted
      tags:
      - nail-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNailReportList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nail-reports/{id}:
    get:
      operationId: nail_reports_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - nail-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NailReport'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /nail-reports/{id}/pdf:
    get:
      operationId: nail_reports_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - nail-reports
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overtime-rules:
    post:
      operationId: overtime_rules_create
      tags:
      - overtime-rules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OvertimeRuleInputRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimeRule'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overtime-rules/{id}:
    delete:
      operationId: overtime_rules_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - overtime-rules
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /overtime-rules/presets:
    get:
      operationId: overtime_rules_presets_retrieve
      tags:
      - overtime-rules
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OvertimePresets'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos:
    get:
      operationId: photos_list
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - progress
          - issue
          - safety
          - delivery
          - before
          - after
          - other
          type: string
          minLength: 1
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date-time
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        description: Exclusive.
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPhotoList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}:
    get:
      operationId: photos_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/annotated:
    get:
      operationId: photos_annotated_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/annotations/{annotation_id}:
    put:
      operationId: photos_annotations_update
      parameters:
      - in: path
        name: annotation_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
          image/jpeg:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/original:
    get:
      operationId: photos_original_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: photos_original_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
          image/jpeg:
            schema:
              $ref: '#/components/schemas/ImageUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}/thumbnail:
    get:
      operationId: photos_thumbnail_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects:
    get:
      operationId: projects_list
      parameters:
      - in: query
        name: assignedUserId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - active
          - closed
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProjectList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: projects_create
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProjectInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}:
    get:
      operationId: projects_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: projects_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProjectInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/analytics:
    get:
      operationId: projects_analytics_retrieve
      parameters:
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          default: 30
        description: Ending today.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProjectSummary'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/analytics/billed-tickets:
    get:
      operationId: projects_analytics_billed_tickets_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          default: 30
        description: Ending today.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBilledTicketList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/analytics/hours:
    get:
      operationId: projects_analytics_hours_list
      parameters:
      - in: query
        name: costCodeId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          default: 30
        description: Ending today.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: subset
        schema:
          enum:
          - overtime
          - no_pay_rate
          - no_cost_code
          type: string
          minLength: 1
      - in: query
        name: week
        schema:
          type: string
          format: date
        description: Any day of one of the period's weeks.
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkerHoursList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/analytics/late-arrivals:
    get:
      operationId: projects_analytics_late_arrivals_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: days
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          default: 30
        description: Ending today.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLateArrivalList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/close:
    post:
      operationId: projects_close_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/crew-status:
    get:
      operationId: projects_crew_status_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CrewStatus'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /projects/{id}/reopen:
    post:
      operationId: projects_reopen_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - projects
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Project'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rate-classes:
    get:
      operationId: rate_classes_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - rate-classes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRateClassList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: rate_classes_create
      tags:
      - rate-classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateClassInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateClass'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rate-classes/{id}:
    patch:
      operationId: rate_classes_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rate-classes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRateClassInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateClass'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rejected-items:
    get:
      operationId: rejected_items_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: isResolved
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - rejected-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRejectedItemList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rejected-items/{id}/apply:
    post:
      operationId: rejected_items_apply_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rejected-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RejectedItem'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rejected-items/{id}/dismiss:
    post:
      operationId: rejected_items_dismiss_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rejected-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolutionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RejectedItem'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /review-count:
    get:
      operationId: review_count_retrieve
      tags:
      - review-count
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewCount'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    post:
      operationId: sync_create
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncBatchRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets:
    get:
      operationId: tickets_list
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          enum:
          - approved
          - draft
          - rejected
          - signed
          - submitted
          - voided
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTicketList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}:
    get:
      operationId: tickets_retrieve
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}/approve:
    post:
      operationId: tickets_approve_create
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketApprovalRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}/email:
    post:
      operationId: tickets_email_create
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketEmailRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}/pdf:
    get:
      operationId: tickets_pdf_retrieve
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}/pricing-preview:
    post:
      operationId: tickets_pricing_preview_create
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PricingOptionsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketPricing'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}/reject:
    post:
      operationId: tickets_reject_create
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketRejectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/{id}/signature:
    get:
      operationId: tickets_signature_retrieve
      description: Tickets are written and signed through `POST /sync`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            image/svg+xml:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/clocked-time:
    get:
      operationId: tickets_clocked_time_list
      description: Each worker's minutes on one project and day.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClockedTime'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/options:
    get:
      operationId: tickets_options_retrieve
      description: The project's crew, the names of the rate classes, and recently
        used materials and equipment.
      parameters:
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TicketOptions'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tickets/recent:
    get:
      operationId: tickets_recent_list
      description: The most recently changed tickets, which a phone keeps for offline
        use.
      tags:
      - tickets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Ticket'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries:
    get:
      operationId: time_entries_list
      parameters:
      - in: query
        name: costCodeId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: from
        schema:
          type: string
          format: date-time
        description: Entries that end after this instant.
      - in: query
        name: includeVoided
        schema:
          type: boolean
      - in: query
        name: needsReview
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - open
          - closed
          - edited
          - approved
          type: string
          minLength: 1
      - in: query
        name: to
        schema:
          type: string
          format: date-time
        description: Entries that start before this instant.
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimeEntryList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: time_entries_create
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddTimeEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}:
    get:
      operationId: time_entries_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: time_entries_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EditTimeEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}/approve:
    post:
      operationId: time_entries_approve_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeEntryVersionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/{id}/void:
    post:
      operationId: time_entries_void_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoidTimeEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeEntryDetail'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /time-entries/approve:
    post:
      operationId: time_entries_bulk_approve
      tags:
      - time-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkApprovalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApprovalResult'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /timesheets:
    get:
      operationId: timesheets_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
        description: Selects people; their minutes still span every project.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      - in: query
        name: userId
        schema:
          type: string
          format: uuid
      - in: query
        name: weekStart
        schema:
          type: string
          format: date
        description: Any day of the week; default today.
      tags:
      - timesheets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimesheetList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /timesheets/sign-off:
    post:
      operationId: timesheets_sign_off_create
      tags:
      - timesheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WeekSignOffRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeekSignOff'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users:
    get:
      operationId: users_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: hasDuplicateFace
        schema:
          type: boolean
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: projectId
        schema:
          type: string
          format: uuid
      - in: query
        name: role
        schema:
          type: array
          items:
            type: string
            enum:
            - admin
            - foreman
            - pm
            - worker
        explode: true
        style: form
      - in: query
        name: search
        schema:
          type: string
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: users_create
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}:
    get:
      operationId: users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: users_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserInputRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/deactivate:
    post:
      operationId: users_deactivate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/face-profile:
    get:
      operationId: users_face_profile_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaceTemplate'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: users_face_profile_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FaceEnrollmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaceProfile'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: users_face_profile_destroy
      description: Withdraw consent, which deletes the template.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/face-profile/dismiss-duplicate:
    post:
      operationId: users_face_profile_dismiss_duplicate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/face-profile/reset:
    post:
      operationId: users_face_profile_reset_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/pay-rates:
    post:
      operationId: users_pay_rates_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayRateInputRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayRate'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/reactivate:
    post:
      operationId: users_reactivate_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/revoke-access:
    post:
      operationId: users_revoke_access_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/sign-in-code:
    post:
      operationId: users_sign_in_code_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfficeCode'
          description: ''
        default:
          description: A refusal or a failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AddTimeEntryRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        costCodeId:
          type: string
          format: uuid
          nullable: true
        inAt:
          type: string
          format: date-time
        outAt:
          type: string
          format: date-time
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/BreakInputRequest'
          maxItems: 50
        editReason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - editReason
      - inAt
      - outAt
      - projectId
      - userId
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ruleId:
          type: string
          format: uuid
          nullable: true
        type:
          enum:
          - late_clock_in
          - approaching_overtime
          - outside_fence_attempt
          - face_mismatch
          - missed_clock_out
          type: string
        userId:
          type: string
          format: uuid
        userName:
          type: string
        userPhone:
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        timeEntryId:
          type: string
          format: uuid
          nullable: true
        message:
          type: string
          readOnly: true
        parameters:
          $ref: '#/components/schemas/AlertParameters'
        occurredAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        readBy:
          type: array
          items:
            type: string
            format: uuid
        isUnread:
          type: boolean
      required:
      - createdAt
      - id
      - isUnread
      - message
      - occurredAt
      - parameters
      - projectId
      - projectName
      - readBy
      - resolvedAt
      - ruleId
      - timeEntryId
      - type
      - userId
      - userName
      - userPhone
    AlertParameters:
      type: object
      description: Each alert type has its own subset of these fields.
      properties:
        shiftStart:
          type: string
        workedMinutes:
          type: integer
        limitMinutes:
          type: integer
        distanceM:
          type: integer
    AlertRecipient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    AlertRule:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - late_clock_in
          - approaching_overtime
          - outside_fence_attempt
          - face_mismatch
          - missed_clock_out
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        thresholdMin:
          type: integer
        recipientIds:
          type: array
          items:
            type: string
            format: uuid
        enabled:
          type: boolean
      required:
      - enabled
      - id
      - projectId
      - projectName
      - recipientIds
      - thresholdMin
      - type
    AlertRuleCreateRequest:
      type: object
      properties:
        thresholdMin:
          type: integer
        recipientIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        enabled:
          type: boolean
        type:
          enum:
          - late_clock_in
          - approaching_overtime
          - outside_fence_attempt
          - face_mismatch
          - missed_clock_out
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
      required:
      - type
    AnnotationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        shapes:
          type: array
          items:
            $ref: '#/components/schemas/ShapeRequest'
          maxItems: 100
      required:
      - id
      - shapes
    ApprovalResult:
      type: object
      properties:
        approvedIds:
          type: array
          items:
            type: string
            format: uuid
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedEntry'
      required:
      - approvedIds
      - skipped
    BilledTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        date:
          type: string
          format: date
        description:
          type: string
        grandTotalCents:
          type: integer
      required:
      - date
      - description
      - grandTotalCents
      - id
      - number
    BlockedAttempt:
      type: object
      properties:
        kind:
          enum:
          - outside_fence
          - face_mismatch
          type: string
        attemptedAt:
          type: string
          format: date-time
        distanceM:
          type: number
          format: double
          nullable: true
      required:
      - attemptedAt
      - distanceM
      - kind
    Break:
      type: object
      properties:
        type:
          enum:
          - meal
          - rest
          type: string
          description: A meal is unpaid and a rest is paid.
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
      required:
      - end
      - start
      - type
    BreakEndItemRequest:
      type: object
      properties:
        type:
          enum:
          - break_end
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        entryId:
          type: string
          format: uuid
      required:
      - deviceCreatedAt
      - entryId
      - id
      - isOffline
      - type
    BreakInputRequest:
      type: object
      properties:
        type:
          enum:
          - meal
          - rest
          type: string
          description: Defaults to an unpaid meal.
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
      required:
      - end
      - start
    BreakStartItemRequest:
      type: object
      properties:
        type:
          enum:
          - break_start
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        entryId:
          type: string
          format: uuid
        breakType:
          enum:
          - meal
          - rest
          type: string
      required:
      - breakType
      - deviceCreatedAt
      - entryId
      - id
      - isOffline
      - type
    BulkApprovalRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - ids
    ClockInItemRequest:
      type: object
      properties:
        type:
          enum:
          - clock_in
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        entryId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        costCodeId:
          type: string
          format: uuid
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
        isMocked:
          type: boolean
        faceScore:
          type: number
          format: double
          maximum: 1.0001
          minimum: -1.0001
      required:
      - accuracyM
      - deviceCreatedAt
      - entryId
      - faceScore
      - id
      - isOffline
      - lat
      - lng
      - projectId
      - type
    ClockOutItemRequest:
      type: object
      properties:
        type:
          enum:
          - clock_out
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isMocked:
          type: boolean
        entryId:
          type: string
          format: uuid
        faceScore:
          type: number
          format: double
          maximum: 1.0001
          minimum: -1.0001
      required:
      - deviceCreatedAt
      - entryId
      - faceScore
      - id
      - isOffline
      - type
    ClockedTime:
      type: object
      properties:
        worker:
          $ref: '#/components/schemas/TicketWorker'
        clockedMinutes:
          type: integer
        verifiedMinutes:
          type: integer
          description: Face-checked and on site.
        isClockedIn:
          type: boolean
        claims:
          type: array
          items:
            $ref: '#/components/schemas/LaborClaim'
          description: The tickets that bill this time, in order of precedence.
      required:
      - claims
      - clockedMinutes
      - isClockedIn
      - verifiedMinutes
      - worker
    Company:
      type: object
      description: The top-level overtime limits are those of the current week.
      properties:
        name:
          type: string
          maxLength: 120
        timeZone:
          type: string
          maxLength: 64
        weekStartDay:
          enum:
          - 1
          - 2
          - 3
          - 4
          - 5
          - 6
          - 7
          type: integer
        lateGraceMin:
          type: integer
          maximum: 120
          minimum: 0
        id:
          type: string
          format: uuid
        calendarLockedAt:
          type: string
          format: date-time
          nullable: true
        overtimeRules:
          type: array
          items:
            $ref: '#/components/schemas/OvertimeRule'
        weeklyOTHours:
          type: number
          format: double
        dailyOTHours:
          type: number
          format: double
          nullable: true
      required:
      - calendarLockedAt
      - dailyOTHours
      - id
      - lateGraceMin
      - name
      - overtimeRules
      - timeZone
      - weekStartDay
      - weeklyOTHours
    CompanyInputRequest:
      type: object
      description: '`firstName` and `lastName` name the user who creates the company.'
      properties:
        weeklyOTHours:
          type: number
          format: double
          maximum: 168
          minimum: 1
        dailyOTHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        dailyDoubleTimeHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        seventhDayRule:
          type: boolean
        name:
          type: string
          minLength: 1
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        weekStartDay:
          enum:
          - 1
          - 2
          - 3
          - 4
          - 5
          - 6
          - 7
          type: integer
        firstName:
          type: string
          maxLength: 60
        lastName:
          type: string
          maxLength: 60
      required:
      - name
      - timeZone
    CorrectionInputRequest:
      type: object
      properties:
        entryId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
          description: Required without entryId.
        message:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - message
    CorrectionRequest:
      type: object
      description: A worker's report about an entry, or about a day with missing time.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedByName:
          type: string
          nullable: true
        resolutionReason:
          type: string
        entryId:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        message:
          type: string
      required:
      - createdAt
      - date
      - entryId
      - id
      - message
      - resolutionReason
      - resolvedAt
      - resolvedByName
      - userId
      - userName
    CostCode:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
        isActive:
          type: boolean
      required:
      - code
      - id
      - isActive
      - name
    CostCodeHours:
      type: object
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        doubleTimeMinutes:
          type: integer
        workedMinutes:
          type: integer
        costCode:
          allOf:
          - $ref: '#/components/schemas/CostCode'
          nullable: true
      required:
      - costCode
      - doubleTimeMinutes
      - overtimeMinutes
      - regularMinutes
      - workedMinutes
    CostCodeInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 30
        name:
          type: string
          minLength: 1
          maxLength: 120
        isActive:
          type: boolean
      required:
      - code
      - name
    CrewBreakEndItemRequest:
      type: object
      properties:
        type:
          enum:
          - crew_break_end
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        userId:
          type: string
          format: uuid
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - type
      - userId
    CrewBreakStartItemRequest:
      type: object
      properties:
        type:
          enum:
          - crew_break_start
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        userId:
          type: string
          format: uuid
        breakType:
          enum:
          - meal
          - rest
          type: string
      required:
      - breakType
      - deviceCreatedAt
      - id
      - isOffline
      - type
      - userId
    CrewClockInItemRequest:
      type: object
      properties:
        type:
          enum:
          - crew_clock_in
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        entryId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        costCodeId:
          type: string
          format: uuid
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
        isMocked:
          type: boolean
        faceScore:
          type: number
          format: double
          maximum: 1.0001
          minimum: -1.0001
        userId:
          type: string
          format: uuid
      required:
      - accuracyM
      - deviceCreatedAt
      - entryId
      - faceScore
      - id
      - isOffline
      - lat
      - lng
      - projectId
      - type
      - userId
    CrewClockOutItemRequest:
      type: object
      properties:
        type:
          enum:
          - crew_clock_out
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isMocked:
          type: boolean
        userId:
          type: string
          format: uuid
        faceScore:
          type: number
          format: double
          maximum: 1.0001
          minimum: -1.0001
      required:
      - deviceCreatedAt
      - faceScore
      - id
      - isOffline
      - type
      - userId
    CrewMember:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        name:
          type: string
        trade:
          type: string
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        state:
          enum:
          - not_in
          - working
          - on_break
          - clocked_out
          - other_project
          type: string
        entryId:
          type: string
          format: uuid
          nullable: true
          description: Today's latest entry.
        inAt:
          type: string
          format: date-time
          nullable: true
          description: Today's first clock-in.
        lastInAt:
          type: string
          format: date-time
          nullable: true
        outAt:
          type: string
          format: date-time
          nullable: true
        workedMinutes:
          type: integer
        lateMinutes:
          type: integer
        flags:
          type: array
          items:
            enum:
            - late_clock_in
            - late_sync
            - clock_skew
            - mock_location
            - outside_fence_clock_out
            - recorded_by_foreman
            - auto_closed
            - open_break
            - short_meal
            type: string
        helpRequest:
          allOf:
          - $ref: '#/components/schemas/HelpRequest'
          nullable: true
        blockedAttempt:
          allOf:
          - $ref: '#/components/schemas/BlockedAttempt'
          nullable: true
        needsAttention:
          type: boolean
      required:
      - blockedAttempt
      - entryId
      - flags
      - helpRequest
      - inAt
      - lastInAt
      - lastSyncAt
      - lateMinutes
      - name
      - needsAttention
      - outAt
      - state
      - trade
      - userId
      - workedMinutes
    CrewStatus:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        date:
          type: string
          format: date
        workingCount:
          type: integer
        onBreakCount:
          type: integer
        notInCount:
          type: integer
        clockedOutCount:
          type: integer
        members:
          type: array
          items:
            $ref: '#/components/schemas/CrewMember'
          description: Exceptions first.
      required:
      - clockedOutCount
      - date
      - members
      - notInCount
      - onBreakCount
      - projectId
      - projectName
      - workingCount
    EditTimeEntryRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller read. Any other gets 409.
        editReason:
          type: string
          minLength: 1
          maxLength: 1000
        projectId:
          type: string
          format: uuid
        costCodeId:
          type: string
          format: uuid
          nullable: true
        inAt:
          type: string
          format: date-time
        outAt:
          type: string
          format: date-time
          nullable: true
          description: Null leaves an open entry open.
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/BreakInputRequest'
          maxItems: 50
      required:
      - breaks
      - costCodeId
      - editReason
      - inAt
      - outAt
      - projectId
      - version
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - es
          type: string
      required:
      - email
    EquipmentLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - equipment
          type: string
        authorId:
          type: string
          format: uuid
          readOnly: true
        item:
          type: string
          maxLength: 200
        hours:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        rateCents:
          type: integer
          maximum: 100000000
          minimum: 0
      required:
      - authorId
      - hours
      - id
      - item
      - kind
      - rateCents
    EquipmentLineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - equipment
          type: string
        item:
          type: string
          minLength: 1
          maxLength: 200
        hours:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        rateCents:
          type: integer
          maximum: 100000000
          minimum: 0
      required:
      - hours
      - id
      - item
      - kind
      - rateCents
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - detail
    ExportInputRequest:
      type: object
      properties:
        target:
          enum:
          - payroll
          - accounting
          - pm
          type: string
        periodStart:
          type: string
          format: date
        periodEnd:
          type: string
          format: date
          description: The period's last day.
      required:
      - periodEnd
      - periodStart
      - target
    FaceConsent:
      type: object
      properties:
        version:
          type: integer
        language:
          enum:
          - en
          - es
          type: string
        givenAt:
          type: string
          format: date-time
        withdrawnAt:
          type: string
          format: date-time
          nullable: true
      required:
      - givenAt
      - language
      - version
      - withdrawnAt
    FaceEnrollmentRequest:
      type: object
      properties:
        templateVector:
          type: array
          items:
            type: number
            format: double
          maxItems: 128
          minItems: 128
        sampleCount:
          type: integer
          maximum: 10
          minimum: 3
        modelVersion:
          enum:
          - 1
          type: integer
        consentVersion:
          enum:
          - 1
          type: integer
        consentLanguage:
          enum:
          - en
          - es
          type: string
      required:
      - consentVersion
      - modelVersion
      - sampleCount
      - templateVector
    FaceMismatchItemRequest:
      type: object
      description: Sent once, after the third failed face check.
      properties:
        type:
          enum:
          - face_mismatch
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        projectId:
          type: string
          format: uuid
          nullable: true
        userId:
          type: string
          format: uuid
          description: The worker, in crew mode.
        faceScore:
          type: number
          format: double
          maximum: 1.0001
          minimum: -1.0001
      required:
      - deviceCreatedAt
      - faceScore
      - id
      - isOffline
      - type
    FaceProfile:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        sampleCount:
          type: integer
        modelVersion:
          type: integer
        enrolledAt:
          type: string
          format: date-time
      required:
      - enrolledAt
      - modelVersion
      - sampleCount
      - userId
    FaceTemplate:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        sampleCount:
          type: integer
        modelVersion:
          type: integer
        enrolledAt:
          type: string
          format: date-time
        templateVector:
          type: array
          items:
            type: number
            format: double
      required:
      - enrolledAt
      - modelVersion
      - sampleCount
      - templateVector
      - userId
    ForemanClockInItemRequest:
      type: object
      properties:
        type:
          enum:
          - foreman_clock_in
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        entryId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        costCodeId:
          type: string
          format: uuid
          nullable: true
        userId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        punchedAt:
          type: string
          format: date-time
          description: Defaults to the time of the item.
      required:
      - deviceCreatedAt
      - entryId
      - id
      - isOffline
      - projectId
      - reason
      - type
      - userId
    ForemanClockOutItemRequest:
      type: object
      properties:
        type:
          enum:
          - foreman_clock_out
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        userId:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        punchedAt:
          type: string
          format: date-time
          description: Defaults to the time of the item.
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - reason
      - type
      - userId
    Health:
      type: object
      properties:
        database:
          enum:
          - ok
          - unavailable
          type: string
        redis:
          enum:
          - ok
          - unavailable
          type: string
        beat:
          enum:
          - ok
          - unavailable
          type: string
        beatLastRunAt:
          type: string
          format: date-time
          nullable: true
      required:
      - beat
      - beatLastRunAt
      - database
      - redis
    HelpRequest:
      type: object
      properties:
        punchType:
          enum:
          - clock_in
          - clock_out
          type: string
        cause:
          enum:
          - no_fix
          - outside_fence
          - face_mismatch
          - not_enrolled
          - other
          type: string
        firstAttemptAt:
          type: string
          format: date-time
      required:
      - cause
      - firstAttemptAt
      - punchType
    HelpRequestItemRequest:
      type: object
      properties:
        type:
          enum:
          - help_request
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        projectId:
          type: string
          format: uuid
        punchType:
          enum:
          - clock_in
          - clock_out
          type: string
        cause:
          enum:
          - no_fix
          - outside_fence
          - face_mismatch
          - not_enrolled
          - other
          type: string
        firstAttemptAt:
          type: string
          format: date-time
      required:
      - cause
      - deviceCreatedAt
      - firstAttemptAt
      - id
      - isOffline
      - projectId
      - punchType
      - type
    ImageUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    IntegrationExport:
      type: object
      properties:
        target:
          enum:
          - payroll
          - accounting
          - pm
          type: string
        periodStart:
          type: string
          format: date
        periodEnd:
          type: string
          format: date
          description: The period's last day.
        id:
          type: string
          format: uuid
        format:
          enum:
          - csv
          - xlsx
          - adp
          - gusto
          - paychex
          - iif
          - quickbooks_online
          - xero
          type: string
        status:
          enum:
          - queued
          - sent
          - failed
          type: string
        isDownloadOnly:
          type: boolean
          description: True if the status is sent but no destination was set.
        error:
          type: string
          nullable: true
          readOnly: true
          description: Why the export failed, in the user's language.
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          nullable: true
        nextRetryAt:
          type: string
          format: date-time
          nullable: true
        fileName:
          type: string
          description: Empty until the file is built.
        sha256:
          type: string
          description: Empty until the file is built.
        heldWorkerCount:
          type: integer
          description: Workers with a week that was left for a later file.
        manualAdjustmentCount:
          type: integer
          description: Negative adjustments that the format could not carry.
      required:
      - createdAt
      - error
      - fileName
      - format
      - heldWorkerCount
      - id
      - isDownloadOnly
      - manualAdjustmentCount
      - nextRetryAt
      - periodEnd
      - periodStart
      - sentAt
      - sha256
      - status
      - target
    LaborClaim:
      type: object
      properties:
        ticketId:
          type: string
          format: uuid
        minutes:
          type: integer
      required:
      - minutes
      - ticketId
    LaborLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - labor
          type: string
        authorId:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        trade:
          type: string
          maxLength: 60
        hours:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        rateClass:
          type: string
          maxLength: 60
      required:
      - authorId
      - hours
      - id
      - kind
      - name
      - rateClass
      - trade
      - userId
    LaborLineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - labor
          type: string
        userId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        trade:
          type: string
          maxLength: 60
        hours:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        rateClass:
          type: string
          maxLength: 60
      required:
      - hours
      - id
      - kind
      - name
      - rateClass
      - trade
      - userId
    LateArrival:
      type: object
      properties:
        entryId:
          type: string
          format: uuid
        userName:
          type: string
        inAt:
          type: string
          format: date-time
        lateMinutes:
          type: integer
      required:
      - entryId
      - inAt
      - lateMinutes
      - userName
    MaterialLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - material
          type: string
        authorId:
          type: string
          format: uuid
          readOnly: true
        item:
          type: string
          maxLength: 200
        qty:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        unit:
          type: string
          maxLength: 20
        unitCostCents:
          type: integer
          maximum: 100000000
          minimum: 0
      required:
      - authorId
      - id
      - item
      - kind
      - qty
      - unit
      - unitCostCents
    MaterialLineRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - material
          type: string
        item:
          type: string
          minLength: 1
          maxLength: 200
        qty:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
        unit:
          type: string
          maxLength: 20
        unitCostCents:
          type: integer
          maximum: 100000000
          minimum: 0
      required:
      - id
      - item
      - kind
      - qty
      - unit
      - unitCostCents
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          nullable: true
        firstName:
          type: string
        lastName:
          type: string
        name:
          type: string
        role:
          enum:
          - worker
          - foreman
          - pm
          - admin
          type: string
        trade:
          type: string
        active:
          type: boolean
          readOnly: true
        email:
          type: string
          format: email
          nullable: true
        phone:
          type: string
        employeeNumber:
          type: string
        language:
          enum:
          - en
          - es
          type: string
        faceStatus:
          enum:
          - not_enrolled
          - enrolled
          - reset_required
          type: string
        company:
          allOf:
          - $ref: '#/components/schemas/Company'
          nullable: true
        canCreateCompany:
          type: boolean
          readOnly: true
      required:
      - active
      - canCreateCompany
      - company
      - companyId
      - email
      - employeeNumber
      - faceStatus
      - firstName
      - id
      - language
      - lastName
      - name
      - phone
      - role
      - trade
    MinuteTotals:
      type: object
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        doubleTimeMinutes:
          type: integer
        workedMinutes:
          type: integer
      required:
      - doubleTimeMinutes
      - overtimeMinutes
      - regularMinutes
      - workedMinutes
    NailIssue:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Equals the id of the failed item.
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        reportId:
          type: string
          format: uuid
        reportNumber:
          type: integer
        location:
          type: string
        item:
          $ref: '#/components/schemas/NailItem'
        status:
          enum:
          - open
          - resolved
          type: string
        openedAt:
          type: string
          format: date-time
      required:
      - id
      - item
      - location
      - openedAt
      - projectId
      - projectName
      - reportId
      - reportNumber
      - status
    NailIssueResolveItemRequest:
      type: object
      properties:
        type:
          enum:
          - nail_issue_resolve
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        issueId:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 1000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - issueId
      - note
      - photoIds
      - type
    NailItem:
      type: object
      description: The part of an item that its author writes.
      properties:
        id:
          type: string
          format: uuid
        assembly:
          enum:
          - wall
          - roof
          - floor
          - shear_wall
          type: string
        spacingType:
          enum:
          - edge
          - field
          type: string
        fastener:
          type: string
          maxLength: 80
        specSpacingIn:
          type: number
          format: double
          maximum: 96
          minimum: 0.25
          nullable: true
        observedSpacingIn:
          type: number
          format: double
          maximum: 96
          minimum: 0.25
          nullable: true
        result:
          enum:
          - pass
          - fail
          - null
          type: string
          nullable: true
        note:
          type: string
          maxLength: 500
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
        resolution:
          allOf:
          - $ref: '#/components/schemas/NailResolution'
          nullable: true
          readOnly: true
          description: Set once the issue of a failed item is resolved.
      required:
      - assembly
      - fastener
      - id
      - note
      - observedSpacingIn
      - photoIds
      - resolution
      - result
      - spacingType
      - specSpacingIn
    NailMeasurementRequest:
      type: object
      description: The part of an item that its author writes.
      properties:
        id:
          type: string
          format: uuid
        assembly:
          enum:
          - wall
          - roof
          - floor
          - shear_wall
          type: string
        spacingType:
          enum:
          - edge
          - field
          type: string
        fastener:
          type: string
          maxLength: 80
        specSpacingIn:
          type: number
          format: double
          maximum: 96
          minimum: 0.25
          nullable: true
        observedSpacingIn:
          type: number
          format: double
          maximum: 96
          minimum: 0.25
          nullable: true
        result:
          enum:
          - pass
          - fail
          - null
          type: string
          nullable: true
        note:
          type: string
          maxLength: 500
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
      required:
      - assembly
      - fastener
      - id
      - note
      - observedSpacingIn
      - photoIds
      - result
      - spacingType
      - specSpacingIn
    NailReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          nullable: true
          description: Per project, assigned at submission.
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        location:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/NailItem'
        notes:
          type: string
        status:
          enum:
          - draft
          - submitted
          type: string
        updatedAt:
          type: string
          format: date-time
        submittedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - authorId
      - authorName
      - id
      - items
      - location
      - notes
      - number
      - projectId
      - projectName
      - status
      - submittedAt
      - updatedAt
    NailReportDeleteItemRequest:
      type: object
      properties:
        type:
          enum:
          - nail_report_delete
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        reportId:
          type: string
          format: uuid
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - reportId
      - type
    NailReportSaveItemRequest:
      type: object
      description: Carries the whole report, which replaces the stored draft.
      properties:
        type:
          enum:
          - nail_report_save
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        reportId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        location:
          type: string
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/NailMeasurementRequest'
          maxItems: 100
        notes:
          type: string
          maxLength: 4000
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - items
      - location
      - notes
      - projectId
      - reportId
      - type
    NailReportSubmitItemRequest:
      type: object
      description: Carries the whole report, so it needs no earlier draft.
      properties:
        type:
          enum:
          - nail_report_submit
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        reportId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        location:
          type: string
          maxLength: 120
        items:
          type: array
          items:
            $ref: '#/components/schemas/NailMeasurementRequest'
          maxItems: 100
        notes:
          type: string
          maxLength: 4000
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - items
      - location
      - notes
      - projectId
      - reportId
      - type
    NailResolution:
      type: object
      properties:
        note:
          type: string
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 6
        resolvedAt:
          type: string
          format: date-time
        resolvedByName:
          type: string
      required:
      - note
      - photoIds
      - resolvedAt
      - resolvedByName
    OfficeCode:
      type: object
      properties:
        code:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
    OutsideFenceAttemptItemRequest:
      type: object
      properties:
        type:
          enum:
          - outside_fence_attempt
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          minimum: 0
        isMocked:
          type: boolean
        projectId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: The worker, in crew mode.
      required:
      - accuracyM
      - deviceCreatedAt
      - id
      - isOffline
      - lat
      - lng
      - projectId
      - type
    OvertimeLimits:
      type: object
      properties:
        weeklyOTHours:
          type: number
          format: double
          maximum: 168
          minimum: 1
        dailyOTHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        dailyDoubleTimeHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        seventhDayRule:
          type: boolean
      required:
      - dailyDoubleTimeHours
      - dailyOTHours
      - seventhDayRule
      - weeklyOTHours
    OvertimePresets:
      type: object
      properties:
        federal:
          $ref: '#/components/schemas/OvertimeLimits'
        california:
          $ref: '#/components/schemas/OvertimeLimits'
        alaska:
          $ref: '#/components/schemas/OvertimeLimits'
      required:
      - alaska
      - california
      - federal
    OvertimeRule:
      type: object
      properties:
        weeklyOTHours:
          type: number
          format: double
          maximum: 168
          minimum: 1
        dailyOTHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        dailyDoubleTimeHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        seventhDayRule:
          type: boolean
        id:
          type: string
          format: uuid
        effectiveFrom:
          type: string
          format: date
      required:
      - dailyDoubleTimeHours
      - dailyOTHours
      - effectiveFrom
      - id
      - seventhDayRule
      - weeklyOTHours
    OvertimeRuleInputRequest:
      type: object
      description: Collects the given limits under `limits`, as keyword arguments
        for `OvertimeLimits`.
      properties:
        weeklyOTHours:
          type: number
          format: double
          maximum: 168
          minimum: 1
        dailyOTHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        dailyDoubleTimeHours:
          type: number
          format: double
          maximum: 24
          minimum: 1
          nullable: true
        seventhDayRule:
          type: boolean
        effectiveFrom:
          type: string
          format: date
    PaginatedAlertList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        nextCursor:
          type: string
          nullable: true
    PaginatedAlertRecipientList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AlertRecipient'
        nextCursor:
          type: string
          nullable: true
    PaginatedAlertRuleList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AlertRule'
        nextCursor:
          type: string
          nullable: true
    PaginatedBilledTicketList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BilledTicket'
        nextCursor:
          type: string
          nullable: true
    PaginatedCorrectionRequestList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CorrectionRequest'
        nextCursor:
          type: string
          nullable: true
    PaginatedCostCodeList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CostCode'
        nextCursor:
          type: string
          nullable: true
    PaginatedFaceTemplateList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FaceTemplate'
        nextCursor:
          type: string
          nullable: true
    PaginatedIntegrationExportList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/IntegrationExport'
        nextCursor:
          type: string
          nullable: true
    PaginatedLateArrivalList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LateArrival'
        nextCursor:
          type: string
          nullable: true
    PaginatedNailIssueList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NailIssue'
        nextCursor:
          type: string
          nullable: true
    PaginatedNailReportList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/NailReport'
        nextCursor:
          type: string
          nullable: true
    PaginatedPhotoList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        nextCursor:
          type: string
          nullable: true
    PaginatedProjectList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Project'
        nextCursor:
          type: string
          nullable: true
    PaginatedRateClassList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RateClass'
        nextCursor:
          type: string
          nullable: true
    PaginatedRejectedItemList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RejectedItem'
        nextCursor:
          type: string
          nullable: true
    PaginatedTicketList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
        nextCursor:
          type: string
          nullable: true
    PaginatedTimeEntryList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntry'
        nextCursor:
          type: string
          nullable: true
    PaginatedTimesheetList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Timesheet'
        nextCursor:
          type: string
          nullable: true
    PaginatedUserList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        nextCursor:
          type: string
          nullable: true
    PaginatedWorkerHoursList:
      type: object
      required:
      - results
      - nextCursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkerHours'
        nextCursor:
          type: string
          nullable: true
    PatchedAlertRuleUpdateRequest:
      type: object
      properties:
        thresholdMin:
          type: integer
        recipientIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        enabled:
          type: boolean
    PatchedCompanySettingsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        weekStartDay:
          enum:
          - 1
          - 2
          - 3
          - 4
          - 5
          - 6
          - 7
          type: integer
        lateGraceMin:
          type: integer
          maximum: 120
          minimum: 0
    PatchedCostCodeInputRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 30
        name:
          type: string
          minLength: 1
          maxLength: 120
        isActive:
          type: boolean
    PatchedProfileRequest:
      type: object
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 60
        lastName:
          type: string
          minLength: 1
          maxLength: 60
        phone:
          type: string
          maxLength: 30
        language:
          enum:
          - en
          - es
          type: string
    PatchedProjectInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        code:
          type: string
          minLength: 1
          maxLength: 30
        siteLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        siteLng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 2000
          minimum: 50
        assignedUserIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        shiftStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        workdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
        noWorkDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        customerName:
          type: string
          maxLength: 120
        customerEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        laborMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        materialMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        equipmentMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
    PatchedRateClassInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        hourlyRateCents:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
        isActive:
          type: boolean
    PatchedUserInputRequest:
      type: object
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 60
        lastName:
          type: string
          minLength: 1
          maxLength: 60
        phone:
          type: string
          maxLength: 30
        language:
          enum:
          - en
          - es
          type: string
        role:
          enum:
          - worker
          - foreman
          - pm
          - admin
          type: string
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        trade:
          type: string
          maxLength: 60
        employeeNumber:
          type: string
          maxLength: 30
        assignedProjectIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
    PayRate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        effectiveFrom:
          type: string
          format: date
        hourlyRateCents:
          type: integer
      required:
      - effectiveFrom
      - hourlyRateCents
      - id
    PayRateInputRequest:
      type: object
      properties:
        effectiveFrom:
          type: string
          format: date
        hourlyRateCents:
          type: integer
          maximum: 1000000
          minimum: 1
      required:
      - hourlyRateCents
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        userId:
          type: string
          format: uuid
        userName:
          type: string
        category:
          enum:
          - progress
          - issue
          - safety
          - delivery
          - before
          - after
          - other
          type: string
        note:
          type: string
        takenAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        isImported:
          type: boolean
        isDiscarded:
          type: boolean
        shapes:
          type: array
          items:
            $ref: '#/components/schemas/Shape'
        annotationId:
          type: string
          format: uuid
          nullable: true
        originalUri:
          type: string
          nullable: true
          readOnly: true
        annotatedUri:
          type: string
          nullable: true
          readOnly: true
        syncState:
          enum:
          - pending
          - synced
          type: string
      required:
      - annotatedUri
      - annotationId
      - category
      - id
      - isDiscarded
      - isImported
      - lat
      - lng
      - note
      - originalUri
      - projectId
      - projectName
      - shapes
      - syncState
      - takenAt
      - userId
      - userName
    PhotoCreateItemRequest:
      type: object
      properties:
        type:
          enum:
          - photo_create
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        photoId:
          type: string
          format: uuid
        category:
          enum:
          - progress
          - issue
          - safety
          - delivery
          - before
          - after
          - other
          type: string
        note:
          type: string
          maxLength: 1000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        annotation:
          $ref: '#/components/schemas/AnnotationRequest'
        projectId:
          type: string
          format: uuid
        takenAt:
          type: string
          format: date-time
        isImported:
          type: boolean
      required:
      - category
      - deviceCreatedAt
      - id
      - isOffline
      - photoId
      - projectId
      - takenAt
      - type
    PhotoDiscardItemRequest:
      type: object
      properties:
        type:
          enum:
          - photo_discard
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        photoId:
          type: string
          format: uuid
        annotationId:
          type: string
          format: uuid
          description: Discards this flattened copy instead of the original.
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - photoId
      - type
    PhotoUpdateItemRequest:
      type: object
      properties:
        type:
          enum:
          - photo_update
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        photoId:
          type: string
          format: uuid
        category:
          enum:
          - progress
          - issue
          - safety
          - delivery
          - before
          - after
          - other
          type: string
        note:
          type: string
          maxLength: 1000
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        annotation:
          $ref: '#/components/schemas/AnnotationRequest'
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - photoId
      - type
    Point:
      type: object
      description: A position in the original's pixels.
      properties:
        x:
          type: integer
          maximum: 2048
          minimum: 0
        y:
          type: integer
          maximum: 2048
          minimum: 0
      required:
      - x
      - y
    PointRequest:
      type: object
      description: A position in the original's pixels.
      properties:
        x:
          type: integer
          maximum: 2048
          minimum: 0
        y:
          type: integer
          maximum: 2048
          minimum: 0
      required:
      - x
      - y
    PricedLabor:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        name:
          type: string
        hours:
          type: number
          format: double
        rateClassId:
          type: string
          format: uuid
          nullable: true
        rateClassName:
          type: string
        hourlyRateCents:
          type: integer
          nullable: true
        amountCents:
          type: integer
          nullable: true
      required:
      - amountCents
      - hourlyRateCents
      - hours
      - lineId
      - name
      - rateClassId
      - rateClassName
    PricingOptionsRequest:
      type: object
      description: An omitted labor line takes its default rate class, and an omitted
        markup is the project's.
      properties:
        rateClassIds:
          type: array
          items:
            $ref: '#/components/schemas/RateClassChoiceRequest'
          maxItems: 200
        laborMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        materialMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        equipmentMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
    Project:
      type: object
      description: The markups are null for a worker or a foreman.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
        name:
          type: string
        code:
          type: string
        siteLat:
          type: number
          format: double
        siteLng:
          type: number
          format: double
        radiusM:
          type: integer
        status:
          enum:
          - active
          - closed
          type: string
        assignedUserIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        shiftStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        timeZone:
          type: string
        workdays:
          type: array
          items:
            type: integer
        noWorkDates:
          type: array
          items:
            type: string
            format: date
        customerName:
          type: string
        customerEmail:
          type: string
        laborMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
        materialMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
        equipmentMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
      required:
      - assignedUserIds
      - code
      - companyId
      - customerEmail
      - customerName
      - equipmentMarkupPercent
      - id
      - laborMarkupPercent
      - materialMarkupPercent
      - name
      - noWorkDates
      - radiusM
      - shiftStart
      - siteLat
      - siteLng
      - status
      - timeZone
      - workdays
    ProjectInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        code:
          type: string
          minLength: 1
          maxLength: 30
        siteLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        siteLng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusM:
          type: integer
          maximum: 2000
          minimum: 50
        assignedUserIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
        shiftStart:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        workdays:
          type: array
          items:
            type: integer
            maximum: 7
            minimum: 1
          maxItems: 7
        noWorkDates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
        customerName:
          type: string
          maxLength: 120
        customerEmail:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        laborMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        materialMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        equipmentMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
      required:
      - code
      - name
      - siteLat
      - siteLng
    ProjectSummary:
      type: object
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        totals:
          $ref: '#/components/schemas/MinuteTotals'
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/WeekHours'
        costCodes:
          type: array
          items:
            $ref: '#/components/schemas/CostCodeHours'
        laborCostCents:
          type: integer
          nullable: true
          description: Null when withheld, or when no minute has a pay rate.
        isLaborCostWithheld:
          type: boolean
        unratedMinutes:
          type: integer
        billedCents:
          type: integer
        photoCount:
          type: integer
        openIssueCount:
          type: integer
        overtimeShare:
          type: number
          format: double
          nullable: true
        onTimeRate:
          type: number
          format: double
          nullable: true
      required:
      - billedCents
      - costCodes
      - endDate
      - isLaborCostWithheld
      - laborCostCents
      - onTimeRate
      - openIssueCount
      - overtimeShare
      - photoCount
      - startDate
      - totals
      - unratedMinutes
      - weeks
    Punch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - clock_in
          - clock_out
          - break_start
          - break_end
          type: string
        method:
          enum:
          - own_phone
          - crew_mode
          - foreman
          - switch_job
          type: string
        punchedAt:
          type: string
          format: date-time
        deviceCreatedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        isMocked:
          type: boolean
        distanceM:
          type: number
          format: double
          nullable: true
        radiusM:
          type: integer
          nullable: true
        faceScore:
          type: number
          format: double
          nullable: true
        recordedBy:
          type: string
          format: uuid
        recordedByName:
          type: string
        reason:
          type: string
      required:
      - accuracyM
      - deviceCreatedAt
      - distanceM
      - faceScore
      - id
      - isMocked
      - isOffline
      - lat
      - lng
      - method
      - punchedAt
      - radiusM
      - reason
      - receivedAt
      - recordedBy
      - recordedByName
      - type
    RateClass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        hourlyRateCents:
          type: integer
          nullable: true
        isActive:
          type: boolean
      required:
      - hourlyRateCents
      - id
      - isActive
      - name
    RateClassChoiceRequest:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        rateClassId:
          type: string
          format: uuid
      required:
      - lineId
      - rateClassId
    RateClassInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        hourlyRateCents:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
        isActive:
          type: boolean
      required:
      - name
    RejectedItem:
      type: object
      description: A queue item that the server refused. `userId` uploaded it, and
        `workerId` is the person whom it concerns.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        createdAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
          nullable: true
        resolvedByName:
          type: string
          nullable: true
        resolutionReason:
          type: string
        itemId:
          type: string
          format: uuid
        type:
          type: string
          description: Blank if the item named no known type.
        code:
          type: string
        detail:
          type: string
        payload:
          type: string
          description: The uploaded item as JSON text, which can contain NaN or Infinity.
        workerId:
          type: string
          format: uuid
        workerName:
          type: string
        projectId:
          type: string
          format: uuid
          nullable: true
        projectName:
          type: string
          nullable: true
        entryId:
          type: string
          format: uuid
          nullable: true
          description: The stored entry that it refers to.
        distanceM:
          type: number
          format: double
          nullable: true
        faceScore:
          type: number
          format: double
          nullable: true
        occurredAt:
          type: string
          format: date-time
        deviceCreatedAt:
          type: string
          format: date-time
          nullable: true
        canApply:
          type: boolean
        resolution:
          enum:
          - applied
          - dismissed
          - superseded
          - null
          type: string
          nullable: true
          readOnly: true
      required:
      - canApply
      - code
      - createdAt
      - detail
      - deviceCreatedAt
      - distanceM
      - entryId
      - faceScore
      - id
      - itemId
      - occurredAt
      - payload
      - projectId
      - projectName
      - resolution
      - resolutionReason
      - resolvedAt
      - resolvedByName
      - type
      - userId
      - userName
      - workerId
      - workerName
    ResolutionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    ReviewCount:
      type: object
      properties:
        flaggedEntryCount:
          type: integer
        rejectedItemCount:
          type: integer
        correctionRequestCount:
          type: integer
        totalCount:
          type: integer
      required:
      - correctionRequestCount
      - flaggedEntryCount
      - rejectedItemCount
      - totalCount
    Shape:
      type: object
      properties:
        type:
          enum:
          - pen
          - arrow
          - rectangle
          - text
          type: string
        color:
          enum:
          - red
          - yellow
          - blue
          - white
          type: string
        points:
          type: array
          items:
            $ref: '#/components/schemas/Point'
          description: A pen's path, an arrow's tail and tip, a rectangle's opposite
            corners, or a text's center.
          maxItems: 500
          minItems: 1
        text:
          type: string
          maxLength: 60
      required:
      - color
      - points
      - type
    ShapeRequest:
      type: object
      properties:
        type:
          enum:
          - pen
          - arrow
          - rectangle
          - text
          type: string
        color:
          enum:
          - red
          - yellow
          - blue
          - white
          type: string
        points:
          type: array
          items:
            $ref: '#/components/schemas/PointRequest'
          description: A pen's path, an arrow's tail and tip, a rectangle's opposite
            corners, or a text's center.
          maxItems: 500
          minItems: 1
        text:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - color
      - points
      - type
    SkippedEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          enum:
          - entry_open
          - entry_voided
          - own_time
          - blocking_flag
          type: string
      required:
      - code
      - id
    SwitchJobItemRequest:
      type: object
      description: The fix and `faceScore` are required when `projectId` differs from
        the current entry's.
      properties:
        type:
          enum:
          - switch_job
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        entryId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        costCodeId:
          type: string
          format: uuid
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        accuracyM:
          type: number
          format: double
          minimum: 0
          nullable: true
        isMocked:
          type: boolean
        newEntryId:
          type: string
          format: uuid
        faceScore:
          type: number
          format: double
          maximum: 1.0001
          minimum: -1.0001
          nullable: true
      required:
      - deviceCreatedAt
      - entryId
      - id
      - isOffline
      - newEntryId
      - projectId
      - type
    SyncBatchRequest:
      type: object
      properties:
        deviceId:
          type: string
          minLength: 1
          maxLength: 200
        deviceSentAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/SyncItemRequest'
          maxItems: 1000
      required:
      - deviceId
      - deviceSentAt
      - items
    SyncItemRequest:
      oneOf:
      - $ref: '#/components/schemas/ClockInItemRequest'
      - $ref: '#/components/schemas/ClockOutItemRequest'
      - $ref: '#/components/schemas/BreakStartItemRequest'
      - $ref: '#/components/schemas/BreakEndItemRequest'
      - $ref: '#/components/schemas/SwitchJobItemRequest'
      - $ref: '#/components/schemas/CrewClockInItemRequest'
      - $ref: '#/components/schemas/CrewClockOutItemRequest'
      - $ref: '#/components/schemas/CrewBreakStartItemRequest'
      - $ref: '#/components/schemas/CrewBreakEndItemRequest'
      - $ref: '#/components/schemas/ForemanClockInItemRequest'
      - $ref: '#/components/schemas/ForemanClockOutItemRequest'
      - $ref: '#/components/schemas/OutsideFenceAttemptItemRequest'
      - $ref: '#/components/schemas/FaceMismatchItemRequest'
      - $ref: '#/components/schemas/HelpRequestItemRequest'
      - $ref: '#/components/schemas/PhotoCreateItemRequest'
      - $ref: '#/components/schemas/PhotoUpdateItemRequest'
      - $ref: '#/components/schemas/PhotoDiscardItemRequest'
      - $ref: '#/components/schemas/TicketCreateItemRequest'
      - $ref: '#/components/schemas/TicketUpdateItemRequest'
      - $ref: '#/components/schemas/TicketLineSaveItemRequest'
      - $ref: '#/components/schemas/TicketLineDeleteItemRequest'
      - $ref: '#/components/schemas/TicketSubmitItemRequest'
      - $ref: '#/components/schemas/TicketVoidItemRequest'
      - $ref: '#/components/schemas/TicketSignItemRequest'
      - $ref: '#/components/schemas/NailReportSaveItemRequest'
      - $ref: '#/components/schemas/NailReportSubmitItemRequest'
      - $ref: '#/components/schemas/NailReportDeleteItemRequest'
      - $ref: '#/components/schemas/NailIssueResolveItemRequest'
      discriminator:
        propertyName: type
        mapping:
          clock_in: '#/components/schemas/ClockInItemRequest'
          clock_out: '#/components/schemas/ClockOutItemRequest'
          break_start: '#/components/schemas/BreakStartItemRequest'
          break_end: '#/components/schemas/BreakEndItemRequest'
          switch_job: '#/components/schemas/SwitchJobItemRequest'
          crew_clock_in: '#/components/schemas/CrewClockInItemRequest'
          crew_clock_out: '#/components/schemas/CrewClockOutItemRequest'
          crew_break_start: '#/components/schemas/CrewBreakStartItemRequest'
          crew_break_end: '#/components/schemas/CrewBreakEndItemRequest'
          foreman_clock_in: '#/components/schemas/ForemanClockInItemRequest'
          foreman_clock_out: '#/components/schemas/ForemanClockOutItemRequest'
          outside_fence_attempt: '#/components/schemas/OutsideFenceAttemptItemRequest'
          face_mismatch: '#/components/schemas/FaceMismatchItemRequest'
          help_request: '#/components/schemas/HelpRequestItemRequest'
          photo_create: '#/components/schemas/PhotoCreateItemRequest'
          photo_update: '#/components/schemas/PhotoUpdateItemRequest'
          photo_discard: '#/components/schemas/PhotoDiscardItemRequest'
          ticket_create: '#/components/schemas/TicketCreateItemRequest'
          ticket_update: '#/components/schemas/TicketUpdateItemRequest'
          ticket_line_save: '#/components/schemas/TicketLineSaveItemRequest'
          ticket_line_delete: '#/components/schemas/TicketLineDeleteItemRequest'
          ticket_submit: '#/components/schemas/TicketSubmitItemRequest'
          ticket_void: '#/components/schemas/TicketVoidItemRequest'
          ticket_sign: '#/components/schemas/TicketSignItemRequest'
          nail_report_save: '#/components/schemas/NailReportSaveItemRequest'
          nail_report_submit: '#/components/schemas/NailReportSubmitItemRequest'
          nail_report_delete: '#/components/schemas/NailReportDeleteItemRequest'
          nail_issue_resolve: '#/components/schemas/NailIssueResolveItemRequest'
    SyncResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SyncResult'
          description: One for each item, in the same order.
      required:
      - results
    SyncResult:
      type: object
      properties:
        id:
          type: string
          nullable: true
          description: As sent; null if the item had no printable id.
        syncState:
          enum:
          - synced
          - rejected
          type: string
        code:
          type: string
        detail:
          type: string
        resolution:
          enum:
          - applied
          - dismissed
          - superseded
          type: string
          description: Present when a replayed item's rejection has since been resolved.
        resolutionReason:
          type: string
        supersededIds:
          type: array
          items:
            type: string
            format: uuid
          description: Items that were rejected earlier and that this clock-out has
            made synced.
      required:
      - id
      - syncState
    Ticket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
        projectId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        date:
          type: string
          format: date
        description:
          type: string
        labor:
          type: array
          items:
            $ref: '#/components/schemas/LaborLine'
        materials:
          type: array
          items:
            $ref: '#/components/schemas/MaterialLine'
        equipment:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentLine'
        photoIds:
          type: array
          items:
            type: string
            format: uuid
        totalCents:
          type: integer
          description: Materials and equipment.
        status:
          enum:
          - draft
          - submitted
          - signed
          - approved
          - rejected
          - voided
          type: string
        signerName:
          type: string
          nullable: true
        signatureUri:
          type: string
          nullable: true
          readOnly: true
        signature:
          allOf:
          - $ref: '#/components/schemas/TicketSignature'
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        decidedByName:
          type: string
          nullable: true
        rejectionReason:
          type: string
        pricing:
          allOf:
          - $ref: '#/components/schemas/TicketPricing'
          nullable: true
          readOnly: true
          description: Null before approval, and for a worker or a foreman.
      required:
      - authorId
      - authorName
      - createdAt
      - date
      - decidedAt
      - decidedByName
      - description
      - equipment
      - id
      - labor
      - materials
      - number
      - photoIds
      - pricing
      - projectId
      - rejectionReason
      - signature
      - signatureUri
      - signerName
      - status
      - totalCents
      - updatedAt
    TicketApprovalRequest:
      type: object
      description: An omitted labor line takes its default rate class, and an omitted
        markup is the project's.
      properties:
        rateClassIds:
          type: array
          items:
            $ref: '#/components/schemas/RateClassChoiceRequest'
          maxItems: 200
        laborMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        materialMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        equipmentMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        expectedGrandTotalCents:
          type: integer
          description: The previewed total. Any other is a 409.
    TicketCreateItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_create
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
        projectId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        description:
          type: string
          maxLength: 2000
        sourceTicketId:
          type: string
          format: uuid
      required:
      - date
      - deviceCreatedAt
      - id
      - isOffline
      - projectId
      - ticketId
      - type
    TicketEmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    TicketLineDeleteItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_line_delete
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
        lineId:
          type: string
          format: uuid
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - lineId
      - ticketId
      - type
    TicketLineRequest:
      oneOf:
      - $ref: '#/components/schemas/LaborLineRequest'
      - $ref: '#/components/schemas/MaterialLineRequest'
      - $ref: '#/components/schemas/EquipmentLineRequest'
      discriminator:
        propertyName: kind
        mapping:
          labor: '#/components/schemas/LaborLineRequest'
          material: '#/components/schemas/MaterialLineRequest'
          equipment: '#/components/schemas/EquipmentLineRequest'
    TicketLineSaveItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_line_save
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
        line:
          $ref: '#/components/schemas/TicketLineRequest'
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - line
      - ticketId
      - type
    TicketOptions:
      type: object
      properties:
        crew:
          type: array
          items:
            $ref: '#/components/schemas/TicketWorker'
        rateClasses:
          type: array
          items:
            type: string
        recentMaterials:
          type: array
          items:
            $ref: '#/components/schemas/MaterialLine'
        recentEquipment:
          type: array
          items:
            $ref: '#/components/schemas/EquipmentLine'
      required:
      - crew
      - rateClasses
      - recentEquipment
      - recentMaterials
    TicketPricing:
      type: object
      properties:
        labor:
          type: array
          items:
            $ref: '#/components/schemas/PricedLabor'
        hasUnpricedLabor:
          type: boolean
          description: The amounts then omit it.
        laborCents:
          type: integer
        materialCents:
          type: integer
        equipmentCents:
          type: integer
        laborMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        materialMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        equipmentMarkupPercent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        laborMarkupCents:
          type: integer
        materialMarkupCents:
          type: integer
        equipmentMarkupCents:
          type: integer
        grandTotalCents:
          type: integer
      required:
      - equipmentCents
      - equipmentMarkupCents
      - equipmentMarkupPercent
      - grandTotalCents
      - hasUnpricedLabor
      - labor
      - laborCents
      - laborMarkupCents
      - laborMarkupPercent
      - materialCents
      - materialMarkupCents
      - materialMarkupPercent
    TicketRejectionRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    TicketSignItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_sign
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
        snapshot:
          $ref: '#/components/schemas/TicketSnapshotRequest'
        signerName:
          type: string
          minLength: 1
          maxLength: 120
        signerEmail:
          type: string
          maxLength: 254
        strokes:
          type: array
          items:
            type: array
            items:
              type: array
              items:
                type: integer
                maximum: 5000
                minimum: -5000
              maxItems: 2
              minItems: 2
            maxItems: 10000
            minItems: 1
          description: Each stroke is a list of [x, y] points on the pad.
          maxItems: 500
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - signerName
      - snapshot
      - strokes
      - ticketId
      - type
    TicketSignature:
      type: object
      properties:
        signerEmail:
          type: string
        signedAt:
          type: string
          format: date-time
        statement:
          type: string
        strokes:
          type: array
          items:
            type: array
            items:
              type: array
              items:
                type: integer
                maximum: 5000
                minimum: -5000
              maxItems: 2
              minItems: 2
            maxItems: 10000
            minItems: 1
          description: Each stroke is a list of [x, y] points on the pad.
          maxItems: 500
        snapshotSha256:
          type: string
      required:
      - signedAt
      - signerEmail
      - statement
      - strokes
    TicketSnapshotRequest:
      type: object
      description: The ticket as the phone displayed it to the signer.
      properties:
        date:
          type: string
          format: date
        description:
          type: string
          maxLength: 2000
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TicketLineRequest'
          maxItems: 200
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        totalCents:
          type: integer
        statement:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - date
      - description
      - lines
      - photoIds
      - statement
      - totalCents
    TicketSubmitItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_submit
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - ticketId
      - type
    TicketUpdateItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_update
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
        date:
          type: string
          format: date
        description:
          type: string
          maxLength: 2000
        addedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        removedPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - ticketId
      - type
    TicketVoidItemRequest:
      type: object
      properties:
        type:
          enum:
          - ticket_void
          type: string
        id:
          type: string
          format: uuid
        deviceCreatedAt:
          type: string
          format: date-time
        isOffline:
          type: boolean
          description: The item was queued or retried.
        earliestPossibleAt:
          type: string
          format: date-time
          nullable: true
          description: The last server time that the phone saw, plus its uptime since.
        ticketId:
          type: string
          format: uuid
      required:
      - deviceCreatedAt
      - id
      - isOffline
      - ticketId
      - type
    TicketWorker:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        name:
          type: string
        trade:
          type: string
      required:
      - name
      - trade
      - userId
    TimeEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        costCodeId:
          type: string
          format: uuid
          nullable: true
        costCode:
          type: string
          nullable: true
        costCodeName:
          type: string
          nullable: true
        inAt:
          type: string
          format: date-time
        outAt:
          type: string
          format: date-time
          nullable: true
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/Break'
        workedMinutes:
          type: integer
        status:
          enum:
          - open
          - closed
          - edited
          - approved
          type: string
        flags:
          type: array
          items:
            enum:
            - late_clock_in
            - late_sync
            - clock_skew
            - mock_location
            - outside_fence_clock_out
            - recorded_by_foreman
            - auto_closed
            - open_break
            - short_meal
            type: string
        needsReview:
          type: boolean
        lateMinutes:
          type: integer
        inLat:
          type: number
          format: double
          nullable: true
        inLng:
          type: number
          format: double
          nullable: true
        inAccuracyM:
          type: number
          format: double
          nullable: true
        inDistanceM:
          type: number
          format: double
          nullable: true
        faceScoreIn:
          type: number
          format: double
          nullable: true
        deviceId:
          type: string
          nullable: true
        outLat:
          type: number
          format: double
          nullable: true
        outLng:
          type: number
          format: double
          nullable: true
        outAccuracyM:
          type: number
          format: double
          nullable: true
        outDistanceM:
          type: number
          format: double
          nullable: true
        faceScoreOut:
          type: number
          format: double
          nullable: true
        editReason:
          type: string
          nullable: true
          readOnly: true
        editedBy:
          type: string
          format: uuid
          nullable: true
        voidedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
      required:
      - breaks
      - costCode
      - costCodeId
      - costCodeName
      - deviceId
      - editReason
      - editedBy
      - faceScoreIn
      - faceScoreOut
      - flags
      - id
      - inAccuracyM
      - inAt
      - inDistanceM
      - inLat
      - inLng
      - lateMinutes
      - needsReview
      - outAccuracyM
      - outAt
      - outDistanceM
      - outLat
      - outLng
      - projectId
      - projectName
      - status
      - userId
      - userName
      - version
      - voidedAt
      - workedMinutes
    TimeEntryDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        costCodeId:
          type: string
          format: uuid
          nullable: true
        costCode:
          type: string
          nullable: true
        costCodeName:
          type: string
          nullable: true
        inAt:
          type: string
          format: date-time
        outAt:
          type: string
          format: date-time
          nullable: true
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/Break'
        workedMinutes:
          type: integer
        status:
          enum:
          - open
          - closed
          - edited
          - approved
          type: string
        flags:
          type: array
          items:
            enum:
            - late_clock_in
            - late_sync
            - clock_skew
            - mock_location
            - outside_fence_clock_out
            - recorded_by_foreman
            - auto_closed
            - open_break
            - short_meal
            type: string
        needsReview:
          type: boolean
        lateMinutes:
          type: integer
        inLat:
          type: number
          format: double
          nullable: true
        inLng:
          type: number
          format: double
          nullable: true
        inAccuracyM:
          type: number
          format: double
          nullable: true
        inDistanceM:
          type: number
          format: double
          nullable: true
        faceScoreIn:
          type: number
          format: double
          nullable: true
        deviceId:
          type: string
          nullable: true
        outLat:
          type: number
          format: double
          nullable: true
        outLng:
          type: number
          format: double
          nullable: true
        outAccuracyM:
          type: number
          format: double
          nullable: true
        outDistanceM:
          type: number
          format: double
          nullable: true
        faceScoreOut:
          type: number
          format: double
          nullable: true
        editReason:
          type: string
          nullable: true
          readOnly: true
        editedBy:
          type: string
          format: uuid
          nullable: true
        voidedAt:
          type: string
          format: date-time
          nullable: true
        version:
          type: integer
        punches:
          type: array
          items:
            $ref: '#/components/schemas/Punch'
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/TimeEntryRevision'
          description: Oldest first.
      required:
      - breaks
      - costCode
      - costCodeId
      - costCodeName
      - deviceId
      - editReason
      - editedBy
      - faceScoreIn
      - faceScoreOut
      - flags
      - id
      - inAccuracyM
      - inAt
      - inDistanceM
      - inLat
      - inLng
      - lateMinutes
      - needsReview
      - outAccuracyM
      - outAt
      - outDistanceM
      - outLat
      - outLng
      - projectId
      - projectName
      - punches
      - revisions
      - status
      - userId
      - userName
      - version
      - voidedAt
      - workedMinutes
    TimeEntryRevision:
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          enum:
          - added
          - edited
          - voided
          - approved
          - auto_closed
          - auto_close_replaced
          - punch_applied
          type: string
        createdAt:
          type: string
          format: date-time
        changedBy:
          type: string
          format: uuid
          nullable: true
        changedByName:
          type: string
          nullable: true
        reason:
          type: string
        before:
          allOf:
          - $ref: '#/components/schemas/TimeEntrySnapshot'
          nullable: true
        after:
          $ref: '#/components/schemas/TimeEntrySnapshot'
      required:
      - action
      - after
      - before
      - changedBy
      - changedByName
      - createdAt
      - id
      - reason
    TimeEntrySnapshot:
      type: object
      properties:
        projectId:
          type: string
          format: uuid
        projectName:
          type: string
        costCodeId:
          type: string
          format: uuid
          nullable: true
        costCodeName:
          type: string
          nullable: true
        inAt:
          type: string
          format: date-time
        outAt:
          type: string
          format: date-time
          nullable: true
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/Break'
        status:
          enum:
          - open
          - closed
          - edited
          - approved
          type: string
        workedMinutes:
          type: integer
      required:
      - breaks
      - costCodeId
      - costCodeName
      - inAt
      - outAt
      - projectId
      - projectName
      - status
      - workedMinutes
    TimeEntryVersionRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller read. Any other gets 409.
      required:
      - version
    Timesheet:
      type: object
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        doubleTimeMinutes:
          type: integer
        workedMinutes:
          type: integer
        userId:
          type: string
          format: uuid
        userName:
          type: string
        trade:
          type: string
        weekStart:
          type: string
          format: date
        days:
          type: array
          items:
            $ref: '#/components/schemas/TimesheetDay'
        entryCount:
          type: integer
        openEntryCount:
          type: integer
        flaggedEntryCount:
          type: integer
        approvedEntryCount:
          type: integer
        approvableEntryIds:
          type: array
          items:
            type: string
            format: uuid
        signedOffAt:
          type: string
          format: date-time
          nullable: true
      required:
      - approvableEntryIds
      - approvedEntryCount
      - days
      - doubleTimeMinutes
      - entryCount
      - flaggedEntryCount
      - openEntryCount
      - overtimeMinutes
      - regularMinutes
      - signedOffAt
      - trade
      - userId
      - userName
      - weekStart
      - workedMinutes
    TimesheetDay:
      type: object
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        doubleTimeMinutes:
          type: integer
        workedMinutes:
          type: integer
        date:
          type: string
          format: date
        needsReview:
          type: boolean
        hasOpenEntry:
          type: boolean
      required:
      - date
      - doubleTimeMinutes
      - hasOpenEntry
      - needsReview
      - overtimeMinutes
      - regularMinutes
      - workedMinutes
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    UnreadAlerts:
      type: object
      properties:
        unreadCount:
          type: integer
        latestAlert:
          allOf:
          - $ref: '#/components/schemas/Alert'
          nullable: true
      required:
      - latestAlert
      - unreadCount
    User:
      type: object
      description: Fields that the requesting user's role may not read are null.
      properties:
        id:
          type: string
          format: uuid
        companyId:
          type: string
          format: uuid
          nullable: true
        firstName:
          type: string
        lastName:
          type: string
        name:
          type: string
        role:
          enum:
          - worker
          - foreman
          - pm
          - admin
          type: string
        trade:
          type: string
        active:
          type: boolean
          readOnly: true
        faceStatus:
          enum:
          - not_enrolled
          - enrolled
          - reset_required
          - null
          type: string
          nullable: true
        email:
          type: string
          format: email
          nullable: true
        phone:
          type: string
          nullable: true
        employeeNumber:
          type: string
          nullable: true
        language:
          enum:
          - en
          - es
          - null
          type: string
          nullable: true
        assignedProjectIds:
          type: array
          items:
            type: string
            format: uuid
          nullable: true
          readOnly: true
        lastSyncAt:
          type: string
          format: date-time
          nullable: true
        accountDeletedAt:
          type: string
          format: date-time
          nullable: true
        faceConsent:
          allOf:
          - $ref: '#/components/schemas/FaceConsent'
          nullable: true
        duplicateFaceUserName:
          type: string
          nullable: true
        hourlyRateCents:
          type: integer
          nullable: true
          readOnly: true
        payRates:
          type: array
          items:
            $ref: '#/components/schemas/PayRate'
          nullable: true
      required:
      - accountDeletedAt
      - active
      - assignedProjectIds
      - companyId
      - duplicateFaceUserName
      - email
      - employeeNumber
      - faceConsent
      - faceStatus
      - firstName
      - hourlyRateCents
      - id
      - language
      - lastName
      - lastSyncAt
      - name
      - payRates
      - phone
      - role
      - trade
    UserInputRequest:
      type: object
      properties:
        firstName:
          type: string
          minLength: 1
          maxLength: 60
        lastName:
          type: string
          minLength: 1
          maxLength: 60
        phone:
          type: string
          maxLength: 30
        language:
          enum:
          - en
          - es
          type: string
        role:
          enum:
          - worker
          - foreman
          - pm
          - admin
          type: string
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        trade:
          type: string
          maxLength: 60
        employeeNumber:
          type: string
          maxLength: 30
        assignedProjectIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20000
      required:
      - firstName
      - lastName
      - role
    VerifyCodeRequest:
      type: object
      properties:
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        code:
          type: string
          minLength: 1
          maxLength: 30
        language:
          enum:
          - en
          - es
          type: string
      required:
      - code
    VoidTimeEntryRequest:
      type: object
      properties:
        version:
          type: integer
          description: The version that the caller read. Any other gets 409.
        editReason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - editReason
      - version
    WeekHours:
      type: object
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        doubleTimeMinutes:
          type: integer
        workedMinutes:
          type: integer
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - doubleTimeMinutes
      - endDate
      - overtimeMinutes
      - regularMinutes
      - startDate
      - workedMinutes
    WeekSignOff:
      type: object
      properties:
        weekStart:
          type: string
          format: date
        signedOffAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - signedOffAt
      - weekStart
    WeekSignOffRequest:
      type: object
      properties:
        weekStart:
          type: string
          format: date
      required:
      - weekStart
    WorkerHours:
      type: object
      properties:
        regularMinutes:
          type: integer
        overtimeMinutes:
          type: integer
        doubleTimeMinutes:
          type: integer
        workedMinutes:
          type: integer
        userId:
          type: string
          format: uuid
        userName:
          type: string
        trade:
          type: string
      required:
      - doubleTimeMinutes
      - overtimeMinutes
      - regularMinutes
      - trade
      - userId
      - userName
      - workedMinutes
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
