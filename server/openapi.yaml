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
    Health:
      type: object
      properties:
        database:
          type: string
      required:
      - database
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
  securitySchemes:
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
