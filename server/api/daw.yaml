openapi: 3.0.3
info:
  title: Plughop DAW API
  version: '1'
  description: >-
    The instances of Plughop's DAW plugins on this computer. It is served to the desktop window, with the
    access rules of desktop.yaml. The DAW's project stores every change.

paths:
  /daw/v1/instances:
    get:
      operationId: listDawInstances
      summary: Lists the instances in the order in which they connected.
      responses:
        '200':
          description: The instances.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/DawInstance' } }
        default: { $ref: '#/components/responses/Failure' }

  /daw/v1/instances/{id}/plugin:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: choosePlugin
      summary: Opens a plugin for a Remote or an Effect. If that fails, nothing changes.
      description: The same plugin on another device keeps its sound and slots. Another plugin discards them.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PluginChoice' }
      responses:
        '200': { $ref: '#/components/responses/ChangedInstance' }
        default: { $ref: '#/components/responses/Failure' }

  /daw/v1/instances/{id}/latency:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: setLinkLatency
      summary: Sets the part of a Remote's or an Effect's latency that covers the link.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkLatency' }
      responses:
        '200': { $ref: '#/components/responses/ChangedInstance' }
        default: { $ref: '#/components/responses/Failure' }

  /daw/v1/instances/{id}/slot:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: assignSlot
      summary: Assigns a parameter of the open plugin to a slot, and removes it from any other slot.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SlotAssignment' }
      responses:
        '200': { $ref: '#/components/responses/ChangedInstance' }
        default: { $ref: '#/components/responses/Failure' }

  /daw/v1/instances/{id}/share:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: configureShare
      summary: Changes a Share. The linked instance takes the same name and the other role.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareSettings' }
      responses:
        '200': { $ref: '#/components/responses/ChangedInstance' }
        default: { $ref: '#/components/responses/Failure' }

  /daw/v1/instances/{id}/editor:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: openEditorSocket
      summary: Upgrades to a WebSocket that carries the control messages of the instance's session.
      description: >-
        `open` describes the plugin. The messages for parameters, presets and the window work as with a host,
        and the DAW's automation arrives as `param`. The socket closes when the session is interrupted or
        another editor connects.
      responses:
        '101': { description: Control messages follow. }
        default: { $ref: '#/components/responses/Failure' }

components:
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }

  responses:
    Failure:
      description: Why the request was refused.
      content:
        application/json:
          schema: { $ref: 'openapi.yaml#/components/schemas/ErrorBody' }
    ChangedInstance:
      description: The instance after the request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DawInstance' }

  schemas:
    DawInstanceKind: { type: string, enum: [remote, effect, share] }
    DawInstanceState:
      description: '`incomplete` needs a choice by the producer. `waiting` ends by itself when the host is back.'
      type: string
      enum: [incomplete, waiting, loading, open, failed]
    DawInstance:
      type: object
      required: [id, kind, dawName, trackName, state, status, sampleRate, latencyFrames, lateBlockCount]
      properties:
        id: { type: string, description: Changes when the DAW loads a state or changes its sample rate. }
        kind: { $ref: '#/components/schemas/DawInstanceKind' }
        dawName: { type: string, description: Empty if the DAW does not tell. }
        trackName: { type: string, description: Empty if the DAW does not tell. }
        state: { $ref: '#/components/schemas/DawInstanceState' }
        status: { type: string, description: 'The text that the DAW shows, without its advice to open this window.' }
        sampleRate: { type: integer }
        latencyFrames: { type: integer, description: What the instance reports to the DAW. }
        lateBlockCount: { type: integer, description: The blocks that arrived after they were due. }
        player: { $ref: '#/components/schemas/DawPlayer' }
        share: { $ref: '#/components/schemas/ShareSettings' }
    DawPlayer:
      description: The settings of a Remote or an Effect.
      type: object
      required: [linkLatencyMs, openCount, hasWarning]
      properties:
        linkLatencyMs: { type: integer }
        openCount: { type: integer, description: Grows each time the session opens or resumes. }
        hasWarning: { type: boolean, description: 'The session is open, but the status tells of a problem.' }
        plugin: { $ref: '#/components/schemas/ChosenPlugin' }
    ChosenPlugin:
      type: object
      required: [deviceId, deviceName, pluginId, name, paramMap]
      properties:
        deviceId: { type: string }
        deviceName: { type: string }
        pluginId: { type: string }
        name: { type: string }
        paramMap:
          description: The parameter index of each of the 128 slots, or -1.
          type: array
          items: { type: integer }
    PluginChoice:
      type: object
      required: [deviceId, pluginId]
      properties:
        deviceId: { $ref: 'openapi.yaml#/components/schemas/Uuid' }
        pluginId: { $ref: 'openapi.yaml#/components/schemas/PluginId' }
    LinkLatency:
      type: object
      required: [linkLatencyMs]
      properties:
        linkLatencyMs: { type: integer, minimum: 0, maximum: 500 }
    SlotAssignment:
      type: object
      required: [slotIndex, parameterIndex]
      properties:
        slotIndex: { type: integer, minimum: 0, maximum: 127 }
        parameterIndex: { type: integer, minimum: -1, description: -1 empties the slot. }
    ShareRole:
      description: '`notes` sits before the synth, and `audio` after it.'
      type: string
      enum: [notes, audio]
    ShareSettings:
      type: object
      required: [channelId, name, role]
      properties:
        channelId: { $ref: 'openapi.yaml#/components/schemas/Uuid' }
        name: { type: string, maxLength: 100, description: Empty for the track's name. }
        role: { $ref: '#/components/schemas/ShareRole' }
