openapi: 3.0.3
info:
  title: Plughop desktop API
  version: '1'
  description: >-
    What the desktop window needs besides local.yaml. Both are served on a loopback port of their own.
    Every request but redeemTicket carries the server's secret: as a bearer token, or for a WebSocket as
    the subprotocol that follows `plughop`.

paths:
  /desktop/v1/secret:
    post:
      operationId: redeemTicket
      summary: Exchanges a ticket for the secret, once, and only for a process of the server's user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Ticket' }
      responses:
        '200':
          description: The secret, which is valid until the server exits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Secret' }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/events:
    get:
      operationId: openEventSocket
      summary: Makes this the active window, and upgrades to a WebSocket that sends each WindowEvent.
      description: The first event follows once the previous window has closed its socket, or after 5 s.
      parameters:
        - $ref: '#/components/parameters/WindowId'
      responses:
        '101': { description: The events follow. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/peers:
    post:
      operationId: addPeer
      summary: Lists and stores the device that answers at an address.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PeerAddress' }
      responses:
        '200':
          description: The device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeerState' }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/refresh:
    post:
      operationId: refreshPeers
      summary: Checks every link now.
      responses:
        '204': { description: The checks have started. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/peers/{deviceId}:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    delete:
      operationId: forgetPeer
      summary: Deletes this computer's keys and addresses for the device, and closes its connection.
      responses:
        '204': { description: The device is forgotten. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/peers/{deviceId}/plugins:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    get:
      operationId: listPeerPlugins
      summary: Returns the latest plugin list of the device.
      responses:
        '200':
          description: The catalog.
          content:
            application/json:
              schema: { $ref: 'openapi.yaml#/components/schemas/PluginList' }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/peers/{deviceId}/pairing:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: startPeerPairing
      summary: Makes the device show a code.
      responses:
        '200':
          description: The device shows the code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingPairing' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: submitPairingCode
      summary: Makes one attempt with the code, and stores the key.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TypedCode' }
      responses:
        '200':
          description: The paired device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeerState' }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/peers/{deviceId}/connection:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: connectPeer
      summary: Connects to the device unless it is connected, or tells why that fails.
      responses:
        '200':
          description: The connected device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeerState' }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/peers/{deviceId}/stall:
    parameters:
      - $ref: '#/components/parameters/DeviceId'
    post:
      operationId: reportPeerStall
      summary: Reports unanswered render requests, so that a dead connection is replaced at once.
      responses:
        '204': { description: The connection is being checked. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/relays/{relayId}/control:
    get:
      operationId: openControlRelay
      summary: Upgrades to a WebSocket that relays a control socket of the device, decrypted and after `hello`.
      description: The window chooses relayId. The relay closes with the connection that was current when it opened.
      parameters:
        - $ref: '#/components/parameters/RelayId'
        - { name: deviceId, in: query, required: true, schema: { $ref: 'openapi.yaml#/components/schemas/Uuid' } }
      responses:
        '101': { description: Control messages follow. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/relays/{relayId}/audio:
    get:
      operationId: openAudioRelay
      summary: Upgrades to a WebSocket that relays the audio socket of a session that is open on the relay.
      parameters:
        - $ref: '#/components/parameters/RelayId'
        - { name: sessionId, in: query, required: true, schema: { $ref: 'openapi.yaml#/components/schemas/Uuid' } }
      responses:
        '101': { description: Audio messages follow. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/records:
    get:
      operationId: listRecords
      summary: Returns every record of the window.
      responses:
        '200':
          description: The values by key.
          content:
            application/json:
              schema: { type: object, additionalProperties: { type: string } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: writeRecord
      summary: Stores or deletes one record.
      parameters:
        - $ref: '#/components/parameters/WindowId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordChange' }
      responses:
        '204': { description: The change is stored. }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/recordings:
    get:
      operationId: listRecordingFiles
      summary: Describes the directory of recordings.
      responses:
        '200':
          description: The directory.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordingDirectory' }
        default: { $ref: '#/components/responses/Failure' }

  /desktop/v1/recordings/{fileName}:
    parameters:
      - { name: fileName, in: path, required: true, schema: { type: string, pattern: '^[\w-]{1,100}\.wav$' } }
    post:
      operationId: createRecordingFile
      summary: Creates an empty file, unless it exists.
      parameters:
        - $ref: '#/components/parameters/WindowId'
      responses:
        '204': { description: The file is created. }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: readRecordingFile
      summary: Returns the file, or the part that the Range header names.
      responses:
        '200':
          description: The bytes. A part has the status 206.
          content:
            audio/wav:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: writeRecordingFile
      summary: Writes the body at offset, which is at most the file's length.
      parameters:
        - $ref: '#/components/parameters/WindowId'
        - { name: offset, in: query, required: true, schema: { type: integer, format: int64, minimum: 0 } }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The bytes are written. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRecordingFile
      summary: Deletes the file, if it exists.
      parameters:
        - $ref: '#/components/parameters/WindowId'
      responses:
        '204': { description: The file does not exist. }
        default: { $ref: '#/components/responses/Failure' }

components:
  parameters:
    DeviceId: { name: deviceId, in: path, required: true, schema: { $ref: 'openapi.yaml#/components/schemas/Uuid' } }
    RelayId: { name: relayId, in: path, required: true, schema: { $ref: 'openapi.yaml#/components/schemas/Uuid' } }
    WindowId:
      name: windowId
      description: Chosen by the window. Only the active window may change stored data.
      in: query
      required: true
      schema: { $ref: 'openapi.yaml#/components/schemas/Uuid' }

  responses:
    Failure:
      description: An ErrorBody of openapi.yaml, whose code may also be one of the player's own.
      content:
        application/json:
          schema:
            type: object
            required: [code, message]
            properties:
              code: { type: string }
              message: { type: string }

  schemas:
    Ticket:
      type: object
      required: [ticket]
      properties:
        ticket: { type: string }
    Secret:
      type: object
      required: [secret]
      properties:
        secret: { type: string }
    WindowEvent:
      type: object
      required: [type]
      properties:
        type:
          description: After `replaced`, the window stores what is unsaved and closes this socket.
          type: string
          enum: [state, replaced]
        state: { $ref: '#/components/schemas/DesktopState' }
    DesktopState:
      type: object
      required: [server, settings, scan, sessions, pairedPlayers, peers, pairedHosts]
      properties:
        server: { $ref: 'local.yaml#/components/schemas/ServerStatus' }
        settings: { $ref: 'local.yaml#/components/schemas/ServerSettings' }
        scan: { $ref: 'local.yaml#/components/schemas/ScanReport' }
        sessions: { type: array, items: { $ref: 'local.yaml#/components/schemas/HostedSession' } }
        pairedPlayers: { type: array, items: { $ref: 'local.yaml#/components/schemas/PairedDevice' } }
        peers:
          description: Every device that the window can play, this computer included.
          type: array
          items: { $ref: '#/components/schemas/PeerState' }
        pairedHosts: { type: array, items: { $ref: '#/components/schemas/PairedHost' } }
    PeerState:
      type: object
      required: [id, name, kind, link, address, port, status, helperPresent, isPaired, protocolVersion]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { $ref: 'openapi.yaml#/components/schemas/DeviceKind' }
        link: { type: string, enum: [cable, wifi, loopback] }
        address: { type: string }
        port: { type: integer }
        latencyMs: { type: integer, description: Absent until the first answer. }
        status: { type: string, enum: [found, connected, lost] }
        helperPresent: { type: boolean }
        isPaired: { type: boolean }
        protocolVersion: { type: integer }
        catalogRevision: { type: string, description: That of listPeerPlugins. Absent until a list has arrived. }
        connectionId: { type: string, description: Differs for each connection. Absent while there is none. }
    PairedHost:
      type: object
      required: [id, name, kind, pairedAt]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { $ref: 'openapi.yaml#/components/schemas/DeviceKind' }
        pairedAt: { type: string, format: date-time }
    PeerAddress:
      type: object
      required: [address, port]
      properties:
        address: { type: string, maxLength: 64 }
        port: { type: integer, minimum: 1, maximum: 65535 }
    PendingPairing:
      type: object
      required: [expiresAt]
      properties:
        expiresAt: { type: string, format: date-time }
    TypedCode:
      type: object
      required: [code]
      properties:
        code: { type: string, pattern: '^[0-9]{6}$' }
    RecordChange:
      type: object
      required: [key]
      properties:
        key: { type: string, minLength: 1, maxLength: 1280 }
        value: { type: string, description: Absent to delete the record. }
    RecordingDirectory:
      type: object
      required: [byteCounts, freeByteCount]
      properties:
        byteCounts:
          description: The length of each file, by its name.
          type: object
          additionalProperties: { type: integer, format: int64 }
        freeByteCount: { type: integer, format: int64 }
